import { i18n } from "@/i18n";
import { assignField, getColumnName } from "@/utils/imports/columns";

const columns = [
  { index: 0, field: "name" },
  { index: 1, field: "notes" },
  { index: 3, field: null },
];

it("moves a single-column field, and keeps the position of an empty column", () => {
  expect(assignField(columns, 3, "name")).toBe(",notes,,name");
});

it("lets notes come from two columns", () => {
  expect(assignField(columns, 3, "notes")).toBe("name,notes,,notes");
});

it.each([
  [0, "Column A"],
  [25, "Column Z"],
  [26, "Column AA"],
])("names column %i without a header as a spreadsheet does", (index, expectedName) => {
  expect(getColumnName({ index, header: "" }, i18n.getFixedT("en"))).toBe(expectedName);
});
