import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import { ImportScreen } from "@/screens/imports/import-screen";
import { createCurrentUser } from "@/testing/factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { renderWithProviders } from "@/testing/render-with-providers";

jest.mock("expo-router/stack", () => ({ Stack: { Screen: () => null } }));
jest.mock("expo-router", () => ({
  ...jest.requireActual("expo-router"),
  usePreventRemove: () => () => undefined,
}));

const summary = {
  createdCount: 1,
  updatedCount: 0,
  unchangedCount: 0,
  skippedCount: 0,
  externalAncestorCount: 0,
  weightCount: 0,
};
const sexError = {
  rowNumber: 2,
  columnIndex: 1,
  text: "pair",
  code: "invalidSex",
  severity: "error",
  detail: null,
};

/** `getOverrides` receives the request's query. */
function servePreview(getOverrides = () => ({})) {
  apiServer.use(
    http.post("/imports/preview", ({ query, response }) =>
      response(200).json({
        blockers: [],
        summary,
        dateQuestions: [],
        undatedWeightCount: 0,
        problems: [],
        geckos: [],
        columns: [
          { index: 0, header: "Name", field: "name", example: "Fig" },
          { index: 1, header: "Gender", field: "sex", example: "pair" },
        ],
        isHeaderRecognized: true,
        sheetNames: [],
        sheetIndex: 0,
        ...getOverrides(query),
      }),
    ),
  );
}

/** Returns the query of each request. The first `failureCount` of them get no response. */
function serveImport(failureCount = 0) {
  const queries = [];
  apiServer.use(
    http.post("/imports", ({ request, response }) => {
      queries.push(Object.fromEntries(new URL(request.url).searchParams));
      return queries.length > failureCount
        ? response(201).json(summary)
        : response.untyped(HttpResponse.error());
    }),
  );
  return queries;
}

async function pickFile(byteCount = 20) {
  const { services, socket } = await renderWithProviders(<ImportScreen />);
  const readBytes = jest.fn(async () => new TextEncoder().encode("Name,Gender\nFig,pair"));
  services.pickDocument.mockResolvedValue({ name: "geckos.csv", byteCount, readBytes });
  await fireEvent.press(screen.getByRole("button", { name: "Choose a file" }));
  return { readBytes, socket };
}

async function pressImport() {
  await fireEvent.press(
    await screen.findByRole("button", { name: "Import 1 gecko", disabled: false }),
  );
}

describe("import", () => {
  it("saves only after the keeper confirms, and as private", async () => {
    servePreview();
    const queries = serveImport();
    await pickFile();
    await screen.findByText("Nothing is saved until you import.");
    expect(queries).toEqual([]);

    await pressImport();

    expect(await screen.findByText("1 gecko imported")).toBeOnTheScreen();
    expect(queries).toMatchObject([{ visibility: "private", skipErrors: "false" }]);
  });

  it("shows the progress that the server reports for this import", async () => {
    servePreview();
    const [request, completion] = [Promise.withResolvers(), Promise.withResolvers()];
    apiServer.use(
      http.post("/imports", async ({ query, response }) => {
        request.resolve(query.get("id"));
        return response(201).json(await completion.promise);
      }),
    );
    const { socket } = await pickFile();
    await pressImport();
    const importId = await act(() => request.promise);

    await act(() => socket.emitFromServer("import:progress", { importId, fraction: 0.4 }));
    await act(() => socket.emitFromServer("import:progress", { importId: "other", fraction: 0.9 }));

    expect(await screen.findByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });
    completion.resolve(summary);
    await screen.findByText("1 gecko imported");
  });

  it("shows an error by row and column, and waits until the keeper skips it", async () => {
    servePreview(() => ({ blockers: ["errors"], problems: [sexError] }));
    const queries = serveImport();
    await pickFile();
    expect(await screen.findByText("Row 2 · Gender")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Import 1 gecko" })).toBeDisabled();

    await fireEvent.press(screen.getByRole("switch", { name: "Skip the error" }));
    await pressImport();

    await waitFor(() => expect(queries).toMatchObject([{ skipErrors: "true" }]));
  });

  it("asks again about errors that an answer brings up", async () => {
    const question = {
      field: "hatchDate",
      example: "1/2/24",
      choices: [{ order: "dayFirst", date: null }],
    };
    servePreview((query) => ({
      blockers: ["errors"],
      dateQuestions: [question],
      problems: query.has("hatchDateOrder")
        ? [sexError, { ...sexError, rowNumber: 3 }]
        : [sexError],
    }));
    await pickFile();
    await fireEvent.press(await screen.findByRole("switch", { name: "Skip the error" }));

    await fireEvent.press(screen.getByRole("radio", { name: "Day first" }));

    expect(await screen.findByRole("switch", { name: "Skip the errors" })).not.toBeChecked();
  });

  it("saves with the keeper's column mapping", async () => {
    servePreview();
    const queries = serveImport();
    await pickFile();
    await fireEvent.press(await screen.findByRole("radio", { name: "Columns 2" }));

    await fireEvent.press(screen.getByText("Gender"));
    await fireEvent.press(screen.getByRole("radio", { name: "Notes" }));
    await pressImport();

    await waitFor(() => expect(queries).toMatchObject([{ columns: "name,notes" }]));
  });

  it("replays the same import after a lost response", async () => {
    servePreview();
    const queries = serveImport(1);
    await pickFile();
    await pressImport();
    await screen.findByText("The import didn’t finish");

    await pressImport();

    await screen.findByText("1 gecko imported");
    expect(queries[1].id).toBe(queries[0].id);
  });

  it("refuses a file over 5 MB without reading it", async () => {
    const { readBytes } = await pickFile(5 * 1024 * 1024 + 1);

    expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it("names the cause of a refusal", async () => {
    const refusal = createProblemResponse(413, "import_too_many_rows", {
      values: { maxRowCount: 5000 },
    });
    apiServer.use(http.post("/imports/preview", ({ response }) => response.untyped(refusal)));

    await pickFile();

    expect(await screen.findByText(/more than 5,000 rows/)).toBeOnTheScreen();
  });

  it("is unavailable to a suspended keeper", async () => {
    await renderWithProviders(<ImportScreen />, {
      user: createCurrentUser({ status: "suspended" }),
    });

    expect(screen.getByRole("button", { name: "Choose a file" })).toBeDisabled();
  });
});
