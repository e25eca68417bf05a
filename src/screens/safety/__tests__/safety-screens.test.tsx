import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { createCurrentUser, createUserSummary } from "@/testing/factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";
import {
  createActivityItem,
  createModerationAction,
  createModerationCase,
} from "@/testing/safety-factories";

const REPORT_URL = "/report?targetType=post&targetId=p1&ownerId=u1&ownerHandle=cheapcrests";

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

/** Answers POST `path` with `result`, and returns the request bodies. */
function recordPosts(path, result) {
  const bodies = [];
  apiServer.use(
    http.post(path, async ({ request, response }) => {
      bodies.push(await request.json());
      return response(201).json(result);
    }),
  );
  return bodies;
}

/** Serves the current contents of `items`. */
function serveList(path, items, fields = {}) {
  apiServer.use(
    http.get(path, ({ response }) => response(200).json({ items, nextCursor: null, ...fields })),
  );
}

describe("the report sheet", () => {
  it("asks for a reason, then sends it", async () => {
    const bodies = recordPosts("/reports", {});
    await renderApp(REPORT_URL);
    await pressButton("Send");
    await screen.findByText("Choose a reason.");

    await fireEvent.press(screen.getByRole("radio", { name: /Fraud/ }));
    await pressButton("Send");

    await screen.findByText("Report sent");
    expect(bodies).toMatchObject([{ targetType: "post", targetId: "p1", reason: "fraud" }]);
  });

  it("keeps the typed detail when sending fails", async () => {
    apiServer.use(
      http.post("/reports", ({ response }) =>
        response.untyped(createProblemResponse(404, "not_found")),
      ),
    );
    await renderApp(REPORT_URL);
    await fireEvent.press(await screen.findByRole("radio", { name: /Spam/ }));
    await fireEvent.changeText(screen.getByLabelText("Details (optional)"), "Every day");

    await pressButton("Send");

    await screen.findByText("That’s no longer available.");
    expect(screen.getByLabelText("Details (optional)")).toHaveDisplayValue("Every day");
  });
});

describe("Activity", () => {
  it("shows an item that arrives live", async () => {
    const items = [];
    serveList("/activity", items);
    const app = await renderApp("/activity");
    await screen.findByText("Nothing yet");

    items.push(createActivityItem({ kind: "comment", text: "That dorsal!" }));
    await act(() => app.socket.emitFromServer("activity:new", items[0]));

    expect(await screen.findByText("fernhouse commented: “That dorsal!”")).toBeOnTheScreen();
  });

  it("marks its items read only once the screen is left", async () => {
    const markRead = jest.fn(({ response }) => response(204).empty());
    apiServer.use(http.post("/activity/read", markRead));
    serveList("/activity", [createActivityItem({ isRead: false })]);
    await renderApp("/activity");
    await screen.findByRole("button", { name: /fernhouse started following you.*New/ });
    expect(markRead).not.toHaveBeenCalled();

    await act(() => router.push("/settings/blocked"));

    await waitFor(() => expect(markRead).toHaveBeenCalledTimes(1));
  });
});

describe("the blocked list", () => {
  it("unblocks a keeper after a confirmation", async () => {
    const items = [createUserSummary({ handle: "cheapcrests" })];
    serveList("/me/blocks", items);
    apiServer.use(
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

describe("the moderation queue", () => {
  const user = createCurrentUser({ role: "moderator" });

  it("is not shown to a keeper", async () => {
    await renderApp("/moderation");

    expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
  });

  it("hides a target with the most reported reason and a note", async () => {
    const moderationCase = createModerationCase();
    serveList("/moderation/queue", [moderationCase], { openCount: 1 });
    const bodies = recordPosts("/moderation/actions", createModerationAction());
    await renderApp("/moderation", { user });

    await pressButton("Hide: Post by @cheapcrests");
    await fireEvent.changeText(await screen.findByLabelText(/^Note to the author/), "Too crowded");
    await pressButton("Hide");

    await screen.findByText("Hidden from other keepers.");
    expect(bodies).toMatchObject([
      {
        type: "hide",
        targetId: moderationCase.targetId,
        reason: "animalWelfare",
        note: "Too crowded",
      },
    ]);
  });
});
