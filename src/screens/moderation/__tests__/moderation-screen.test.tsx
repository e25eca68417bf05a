import { act, fireEvent, screen } from "@testing-library/react-native";

import { createCurrentUser } from "@/testing/factories";
import { apiServer, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";
import { createModerationAction, createModerationCase } from "@/testing/safety-factories";
import { setOnline } from "@/testing/test-session";

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const moderationCase = createModerationCase();

/** Resolves to the bodies of the decisions that the app sends. */
async function openQueue(url = "/moderation") {
  const bodies = [];
  apiServer.use(
    http.get("/moderation/queue", ({ response }) =>
      response(200).json({ items: [moderationCase], nextCursor: null, openCount: 1 }),
    ),
    http.post("/moderation/actions", async ({ request, response }) => {
      bodies.push(await request.json());
      return response(201).json(createModerationAction());
    }),
  );
  await renderApp(url, { user: createCurrentUser({ role: "moderator" }) });
  return bodies;
}

it("is not shown to a keeper", async () => {
  await renderApp("/moderation");

  expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
});

it("hides a target with the most reported reason and a note", async () => {
  const bodies = await openQueue();

  await pressButton("Hide: Post by @cheapcrests");
  await fireEvent.changeText(await screen.findByLabelText(/^Note to the author/), "Too crowded");
  await pressButton("Hide");

  await screen.findByText("Hidden from other keepers.");
  const { targetId } = moderationCase;
  expect(bodies).toMatchObject([
    { type: "hide", targetId, reason: "animalWelfare", note: "Too crowded" },
  ]);
});

it("shows a failed decision and keeps its note", async () => {
  await openQueue();
  apiServer.use(http.untyped.post("*/moderation/actions", () => Response.error()));
  await pressButton("Hide: Post by @cheapcrests");
  await fireEvent.changeText(await screen.findByLabelText(/^Note to the author/), "Too crowded");

  await pressButton("Hide");

  expect(await screen.findByText(/^Can’t reach Crestkin/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Note to the author/)).toHaveDisplayValue("Too crowded");
});

it("undoes a dismissal from its toast", async () => {
  await openQueue();
  apiServer.use(
    http.post("/moderation/actions/{id}/undo", ({ response }) =>
      response(200).json(createModerationAction()),
    ),
  );
  await pressButton("Dismiss: Post by @cheapcrests");

  await pressButton("Undo");

  expect(await screen.findByText("Undone. The reports are open again.")).toBeOnTheScreen();
});

it("is counted on Me", async () => {
  await openQueue("/me");

  expect(await screen.findByText("1 open")).toBeOnTheScreen();
});

it("says offline that decisions are not queued", async () => {
  await openQueue();

  await act(() => setOnline(false));

  expect(await screen.findByText(/Decisions need a connection/)).toBeOnTheScreen();
});
