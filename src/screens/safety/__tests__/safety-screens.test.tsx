import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createUserSummary } from "@/testing/factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";
import { setOnline } from "@/testing/test-session";

const REPORT_URL = "/report?targetType=post&targetId=p1&ownerId=u1&ownerHandle=cheapcrests";

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const chooseReason = async (name) => fireEvent.press(await screen.findByRole("radio", { name }));

/** Returns the reports and blocks that the app sends, in order. */
function recordRequests() {
  const requests = [];
  apiServer.use(
    http.post("/reports", async ({ request, response }) => {
      requests.push(await request.json());
      return response(201).json({});
    }),
    http.put("/users/{id}/block", ({ params, response }) => {
      requests.push({ blockedId: params.id });
      return response(204).empty();
    }),
  );
  return requests;
}

describe("the report sheet", () => {
  it("asks for a reason", async () => {
    const requests = recordRequests();
    await renderApp(REPORT_URL);

    await pressButton("Send");

    await screen.findByText("Choose a reason.");
    expect(requests).toEqual([]);
  });

  it("sends the target and the reason", async () => {
    const requests = recordRequests();
    await renderApp(REPORT_URL);
    await chooseReason(/Fraud/);

    await pressButton("Send");

    await screen.findByText("Report sent");
    expect(requests).toMatchObject([{ targetType: "post", targetId: "p1", reason: "fraud" }]);
  });

  it("keeps the typed detail when the report is refused", async () => {
    apiServer.use(
      http.post("/reports", ({ response }) =>
        response.untyped(createProblemResponse(404, "not_found")),
      ),
    );
    await renderApp(REPORT_URL);
    await chooseReason(/Spam/);
    await fireEvent.changeText(screen.getByLabelText("Details (optional)"), "Every day");

    await pressButton("Send");

    await screen.findByText("That’s no longer available.");
    expect(screen.getByLabelText("Details (optional)")).toHaveDisplayValue("Every day");
  });

  it("queues a report and a block offline, and sends them in that order", async () => {
    const requests = recordRequests();
    await renderApp(REPORT_URL);
    await chooseReason(/Spam/);
    await act(() => setOnline(false));
    await pressButton("Send");
    await screen.findByText("Report saved");
    await pressButton("Block @cheapcrests");
    await screen.findByText(/^@cheapcrests isn’t blocked yet/);

    await act(() => setOnline(true));

    await waitFor(() => expect(requests).toMatchObject([{ targetId: "p1" }, { blockedId: "u1" }]));
  });
});

describe("the blocked list", () => {
  it("unblocks a keeper after a confirmation", async () => {
    const items = [createUserSummary({ handle: "cheapcrests" })];
    apiServer.use(
      http.get("/me/blocks", ({ response }) => response(200).json({ items, nextCursor: null })),
      http.delete("/users/{id}/block", ({ response }) => {
        items.pop();
        return response(204).empty();
      }),
    );
    const { services } = await renderApp("/settings/blocked");

    await pressButton("Unblock @cheapcrests");

    expect(await screen.findByText("No blocked keepers")).toBeOnTheScreen();
    expect(services.showConfirmation).toHaveBeenCalledTimes(1);
  });
});
