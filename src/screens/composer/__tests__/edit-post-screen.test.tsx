import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { createCurrentUser } from "@/testing/factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { createPost } from "@/testing/post-factories";
import { renderApp } from "@/testing/render-app";
import { setOnline } from "@/testing/test-session";

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const typeInto = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Opens the editor from the menu of the user's own post in the feed. */
async function openEditor() {
  const user = createCurrentUser();
  const post = createPost({ author: { ...user, isFollowing: false, followsViewer: false } });
  const requestBodies = [];
  apiServer.use(
    http.get("/feed", ({ response }) => response(200).json({ items: [post], nextCursor: null })),
    http.get("/posts/{id}", ({ response }) =>
      response(200).json({ ...post, comments: { items: [], nextCursor: null } }),
    ),
    http.patch("/posts/{id}", async ({ request, response }) => {
      const body = await request.json();
      requestBodies.push(body);
      return response(200).json({
        ...post,
        text: body.text ?? post.text,
        editedAt: post.createdAt,
      });
    }),
  );
  const app = await renderApp("/", { user });
  await pressButton("Options for Mossy’s post");
  await pressButton("Edit post");
  await screen.findByDisplayValue("Fresh shed");
  return { ...app, requestBodies };
}

it("a new caption shows in the feed, marked as edited", async () => {
  const { getPathname, requestBodies } = await openEditor();

  await typeInto("Caption", "Clean shed");
  await pressButton("Save");

  await waitFor(() => expect(getPathname()).toBe("/"));
  expect(requestBodies).toEqual([{ text: "Clean shed" }]);
  expect(screen.getByText("Clean shed")).toBeOnTheScreen();
  expect(screen.getByText(/edited/)).toBeOnTheScreen();
});

it("a new description is sent without the caption", async () => {
  const { requestBodies } = await openEditor();

  await typeInto("Description of photo 1", "On cork");
  await pressButton("Save");

  await waitFor(() => expect(requestBodies).toEqual([{ photoDescriptions: ["On cork"] }]));
});

it("a failed save says why and keeps the text", async () => {
  await openEditor();
  apiServer.use(
    http.patch("/posts/{id}", ({ response }) =>
      response.untyped(createProblemResponse(404, "not_found")),
    ),
  );

  await typeInto("Caption", "Clean shed");
  await pressButton("Save");

  expect(await screen.findByText("That’s no longer available.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Caption")).toHaveDisplayValue("Clean shed");
});

describe("offline", () => {
  async function saveOffline(caption) {
    const app = await openEditor();
    await setOnline(false);
    await typeInto("Caption", caption);
    await pressButton("Save");
    await screen.findByText("Your edit · Sends when you’re back online");
    return app;
  }

  it("an edit shows at once and is sent on reconnect", async () => {
    const { requestBodies } = await saveOffline("Clean shed");
    expect(screen.getByText("Clean shed")).toBeOnTheScreen();

    await setOnline(true);

    await waitFor(() => expect(screen.queryByText(/Your edit/)).toBeNull());
    expect(requestBodies).toEqual([{ text: "Clean shed" }]);
  });

  it("an edit that is refused later restores the post and returns as a draft", async () => {
    await saveOffline("Clean shed");
    apiServer.use(http.patch("/posts/{id}", () => createProblemResponse(404, "not_found")));

    await setOnline(true);
    await screen.findByText("Fresh shed");
    await pressButton("Edit draft");

    expect(await screen.findByLabelText("Caption")).toHaveDisplayValue("Clean shed");
  });
});

it("an overlong caption cannot be saved", async () => {
  await openEditor();

  await typeInto("Caption", "a".repeat(2001));

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

it("Back asks before it drops a change", async () => {
  const { getPathname, services } = await openEditor();
  services.showConfirmation.mockResolvedValue(false);
  await typeInto("Caption", "Clean shed");

  await act(async () => router.back());

  expect(services.showConfirmation).toHaveBeenCalledTimes(1);
  expect(getPathname()).toMatch(/edit$/);
});

it("hashtags, mentions and web addresses are highlighted while typing", async () => {
  await openEditor();

  await typeInto("Caption", "A #shed for @tom_k at example.com");

  const { segments } = screen.getByLabelText("Caption").props;
  expect(segments.filter(({ isHighlighted }) => isHighlighted).map(({ text }) => text)).toEqual([
    "#shed",
    "@tom_k",
    "example.com",
  ]);
});
