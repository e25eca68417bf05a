import { strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { listProblems, previewFile, requestPreview } from "../support/imports.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

const SHEET_PATH = "xl/worksheets/sheet1.xml";

async function replaceSheetXml(transformXml) {
  const parts = unzipSync(await writeExcelFile([["Name"], ["Fig"]]).toBuffer());
  const xml = transformXml(Buffer.from(parts[SHEET_PATH]).toString());
  return Buffer.from(zipSync({ ...parts, [SHEET_PATH]: strToU8(xml) }, { level: 1 }));
}

describe("text files", () => {
  it.each([
    ["tabs and an empty first cell", "ID\tName\tWeight\tNotes\n\tFig\t12,4\tShy, small"],
    ["a sep= line", "sep=;\r\nName;Weight;Notes\r\nFig;12,4;Shy, small\r\n;;\r\n"],
    ["old Mac line ends", 'Name,Weight,Notes\rFig,12.4,"Shy, small"'],
    ["spaces after separators", 'Name, Weight, Notes\nFig, 12.4 g, "Shy, small"'],
    ["a title with commas", "Geckos, rack 1, 2026\n\nName;Weight;Notes\nFig;12,4;Shy, small"],
    ["units and totals rows", 'Name,Weight,Notes\n,g,\nFig,12.4,"Shy, small"\nTotal,12.4,'],
  ])("reads %s", async (_description, text) => {
    const preview = await previewFile(await server.createUser(), [text]);

    expect(preview.geckos).toMatchObject([
      { name: "Fig", weight: { grams: 12.4 }, notes: "Shy, small" },
    ]);
    expect(preview.blockers).toEqual(["weightDate"]);
  });

  it.each([
    ["UTF-16LE", (file) => file],
    ["UTF-16BE", (file) => file.swap16()],
  ])("reads %s with a BOM, which Excel saves as Unicode Text", async (_encoding, orderBytes) => {
    const file = orderBytes(Buffer.from("\uFEFFName\tSex\r\nÉclair 모찌\tF\r\n", "utf16le"));

    const preview = await previewFile(await server.createUser(), file);

    expect(preview.geckos).toMatchObject([{ name: "Éclair 모찌", sex: "female" }]);
  });

  it("keeps a U+FFFD that a valid UTF-8 file holds", async () => {
    const preview = await previewFile(await server.createUser(), ["Name", "Fig \uFFFD"]);

    expect(preview.geckos).toMatchObject([{ name: "Fig \uFFFD" }]);
  });

  it.each([
    ["terminal colour codes", "\x1b[31mFig\x1b[0m"],
    ["a stray NUL", "F\0ig"],
  ])("removes %s", async (_description, name) => {
    const preview = await previewFile(await server.createUser(), ["Name", name]);

    expect(preview.geckos).toMatchObject([{ name: "Fig" }]);
  });

  it("numbers rows as a spreadsheet does", async () => {
    const lines = ["My geckos", "", "Name,Sex,Notes", 'Fig,m,"two\nlines"', ",,", "Ivy,x,"];

    const preview = await previewFile(await server.createUser(), lines);

    expect(listProblems(preview)).toEqual([[6, 1, "invalidSex"]]);
  });

  it("a row shifted by an unquoted comma is an error, not a misread", async () => {
    const preview = await previewFile(await server.createUser(), [
      "Name,Weight,Notes",
      "Fig,12,4,Shy",
    ]);

    expect(preview.geckos).toEqual([]);
    expect(listProblems(preview)).toEqual([[2, null, "extraCells"]]);
  });
});

describe("columns", () => {
  it("unknown headers wait for the keeper's mapping", async () => {
    const user = await server.createUser();
    const lines = ["Djur,Kön", "Fig,M"];

    const unmapped = await previewFile(user, lines);
    const mapped = await previewFile(user, lines, { columns: "name,sex" });

    expect(unmapped.blockers).toEqual(["nameColumn"]);
    expect(mapped.geckos).toMatchObject([{ name: "Fig", sex: "male" }]);
  });

  it("a table without a header keeps its first row", async () => {
    const options = { hasHeader: "false", columns: "name,sex" };

    const preview = await previewFile(await server.createUser(), ["Fig,M", "Ivy,F"], options);

    expect(preview.geckos.map(({ name }) => name)).toEqual(["Fig", "Ivy"]);
  });

  it("a keeper's own Category column is not the species", async () => {
    const preview = await previewFile(await server.createUser(), ["Name,Category", "Fig,Holdback"]);

    expect(preview.geckos).toHaveLength(1);
  });

  it("a second notes column is read only when the keeper maps it", async () => {
    const user = await server.createUser();
    const lines = ["Name,Notes,Notes", "Fig,Shy,Bites"];

    const detected = await previewFile(user, lines);
    const mapped = await previewFile(user, lines, { columns: "name,notes,notes" });

    expect(detected.geckos).toMatchObject([{ notes: "Shy" }]);
    expect(mapped.geckos).toMatchObject([{ notes: "Shy\nBites" }]);
  });

  it("two columns cannot be the name", async () => {
    await requestPreview(await server.createUser(), ["A,B", "1,2"], {
      columns: "name,name",
    }).expect(422);
  });
});

describe("workbooks", () => {
  it("reads date and number cells from the sheet that has the geckos", async () => {
    const hatchDate = { value: new Date("2024-03-04"), type: Date, format: "mm/dd/yyyy" };
    const file = await writeExcelFile([
      {
        sheet: "Costs",
        data: [
          ["Item", "Price"],
          ["Crickets", 4],
        ],
      },
      {
        sheet: "Geckos",
        data: [
          ["Name", "Sex", "DOB", "Weight"],
          ["Éclair", 0.1, hatchDate, 44.1 + 0.1],
        ],
      },
    ]).toBuffer();

    const preview = await previewFile(await server.createUser(), file);

    expect(preview).toMatchObject({ sheetNames: ["Costs", "Geckos"], sheetIndex: 1, problems: [] });
    expect(preview.geckos).toMatchObject([
      { name: "Éclair", sex: "female", hatchDate: "2024-03-04", weight: { grams: 44.2 } },
    ]);
  });

  it("reports a cell that holds a formula error", async () => {
    const errorRow = '<row r="3"><c r="A3" t="e"><v>#REF!</v></c></row>';
    const file = await replaceSheetXml((xml) => xml.replace("</sheetData>", `${errorRow}$&`));

    const preview = await previewFile(await server.createUser(), file);

    expect(listProblems(preview)).toContainEqual([3, 0, "spreadsheetError"]);
  });

  it("reads the sheet that the keeper chooses", async () => {
    const file = await writeExcelFile([
      { sheet: "Males", data: [["Name"], ["Basalt"]] },
      { sheet: "Females", data: [["Name"], ["Ember"]] },
    ]).toBuffer();

    const preview = await previewFile(await server.createUser(), file, { sheetIndex: 1 });

    expect(preview.geckos).toMatchObject([{ name: "Ember" }]);
  });
});

describe("refusals", () => {
  it.each([
    ["an empty file", "import_empty", () => Buffer.alloc(0)],
    ["a header alone", "import_empty", () => ["Name,Sex"]],
    ["Windows-1252 text", "import_not_utf8", () => Buffer.from("Name\nÉclair", "latin1")],
    ["UTF-16 without a BOM", "import_not_utf8", () => Buffer.from("Name\nЁж", "utf16le")],
    ["an .xls file", "import_legacy_workbook", () => Buffer.from("d0cf11e0a1b11ae1", "hex")],
    [
      "another archive",
      "import_unreadable_workbook",
      () => Buffer.from(zipSync({ "a.txt": strToU8("a") })),
    ],
    [
      "a cut-off workbook",
      "import_unreadable_workbook",
      async () => (await replaceSheetXml((xml) => xml)).subarray(0, 900),
    ],
    ["over 5 MB", "body_too_large", () => Buffer.alloc(5 * 1024 * 1024 + 1, "a")],
    ["5,001 rows", "import_too_many_rows", () => ["Name", ...Array(5001).fill("Fig")]],
    [
      "a million rows of separators",
      "import_too_many_rows",
      () => [`Name,Sex\nFig,m${"\n,".repeat(1e6)}`],
    ],
    ["a row of a million cells", "import_too_many_columns", () => ["Name", ",".repeat(1e6)]],
    [
      "a workbook that repeats one long text",
      "import_workbook_too_large",
      () => writeExcelFile([["Name"], ...Array(300).fill(["x".repeat(30_000)])]).toBuffer(),
    ],
    ["201 columns", "import_too_many_columns", () => [`Name${",x".repeat(200)}`, "Fig"]],
    [
      "a workbook that inflates to 17 MB",
      "import_workbook_too_large",
      () => replaceSheetXml((xml) => xml + " ".repeat(17 * 1024 * 1024)),
    ],
    [
      "a workbook with a value in its very last cell",
      "import_workbook_too_large",
      () =>
        replaceSheetXml((xml) =>
          xml.replace(
            "</sheetData>",
            '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
          ),
        ),
    ],
  ])("%s gets %s", async (_description, expectedCode, createFile) => {
    const response = await requestPreview(await server.createUser(), await createFile());

    expect(response.body.code).toBe(expectedCode);
  });

  it("an unclosed quote names its row", async () => {
    const response = await requestPreview(await server.createUser(), [
      "Name,Notes",
      "",
      'Fig,"shy',
      "Ivy,bold",
    ]);

    expect(response.body).toMatchObject({ code: "import_unbalanced_quote", values: { row: 3 } });
  });
});
