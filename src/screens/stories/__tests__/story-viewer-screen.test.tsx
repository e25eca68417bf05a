import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createCurrentUser } from "@/testing/factories";
import { createFakeServices } from "@/testing/fake-services";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";
import { createStoryGroup } from "@/testing/story-factories";

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const getNextArea = () => screen.getByRole("button", { name: "Next photo" });
const findFrame = (name) => screen.findByRole("progressbar", { name });
const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));
const getReplyInput = () => screen.getByLabelText(/^Reply to/);
const emitPhotoEvent = (name) =>
  fireEvent(screen.getByLabelText("Photo"), name, { nativeEvent: {} });

/** Opens the first of `groups`, which the server lists as they are at the time of each request. */
async function openViewer(groups, options) {
  const seenPhotoCounts = [];
  apiServer.use(
    http.get("/stories", ({ response }) => response(200).json({ items: groups, nextCursor: null })),
    http.put("/stories/{id}/view", async ({ request, response }) => {
      seenPhotoCounts.push((await request.json()).seenPhotoCount);
      return response(204).empty();
    }),
  );
  const app = await renderApp(`/stories/${groups[0].author.id}`, options);
  await findFrame(/^Photo 1 of/);
  return { ...app, seenPhotoCounts };
}

/** Starts the first of two frames. */
async function playStory() {
  const app = await openViewer([createStoryGroup({ photoCount: 2 })]);
  await emitPhotoEvent("load");
  return app;
}

const getFrameName = () => screen.getByRole("progressbar", { name: /^Photo/ }).props["aria-label"];

describe("playback", () => {
  it("advances five seconds after the photo has loaded, and records the view", async () => {
    const { seenPhotoCounts } = await playStory();

    await advanceTime(5000);

    expect(getFrameName()).toBe("Photo 2 of 2");
    await waitFor(() => expect(seenPhotoCounts).toEqual([1]));
  });

  it("stops while the photo is held and resumes on release", async () => {
    await playStory();

    await fireEvent(getNextArea(), "longPress");
    await advanceTime(20_000);
    expect(getFrameName()).toBe("Photo 1 of 2");
    await fireEvent(getNextArea(), "pressOut");
    await advanceTime(5000);

    expect(getFrameName()).toBe("Photo 2 of 2");
  });

  it("does not advance by itself with a screen reader", async () => {
    const services = { ...createFakeServices(), isScreenReaderEnabled: async () => true };
    await openViewer([createStoryGroup({ photoCount: 2 })], { services });
    await screen.findByRole("button", { name: "Play" });

    await emitPhotoEvent("load");
    await advanceTime(20_000);

    expect(getFrameName()).toBe("Photo 1 of 2");
  });

  it("waits at a failed photo until Retry has loaded it", async () => {
    await openViewer([createStoryGroup({ photoCount: 2 })]);

    await emitPhotoEvent("error");
    await advanceTime(20_000);
    expect(screen.getByText("Couldn’t load this photo.")).toBeOnTheScreen();
    await pressButton("Retry");
    await emitPhotoEvent("load");
    await advanceTime(5000);

    expect(getFrameName()).toBe("Photo 2 of 2");
  });
});

describe("navigation", () => {
  it("going back from the first photo of all restarts its five seconds", async () => {
    await playStory();
    await advanceTime(4000);

    await pressButton("Previous photo");
    await advanceTime(4000);

    expect(getFrameName()).toBe("Photo 1 of 2");
  });

  it("going back from a keeper's first photo shows the previous keeper", async () => {
    await openViewer([createStoryGroup({ text: "First" }), createStoryGroup({ text: "Second" })]);
    await pressButton("Next photo");
    await screen.findByText("Second");

    await pressButton("Previous photo");

    expect(screen.getByText("First")).toBeOnTheScreen();
  });

  it("skips a keeper whose story was deleted meanwhile", async () => {
    const groups = [createStoryGroup(), createStoryGroup(), createStoryGroup({ text: "Third" })];
    const { socket } = await openViewer(groups);
    const [{ author, stories }] = groups.splice(1, 1);
    groups[0].stories[0].text = "Reloaded";
    await act(async () =>
      socket.emitFromServer("post:deleted", { postId: stories[0].id, authorId: author.id }),
    );
    await screen.findByText("Reloaded");

    await pressButton("Next photo");

    expect(screen.getByText("Third")).toBeOnTheScreen();
  });
});

describe("a reply", () => {
  it("holds the story until it is sent as a message that quotes it", async () => {
    const { socket } = await playStory();
    socket.emitWithAck.mockReturnValue(new Promise(() => undefined));

    await fireEvent(getReplyInput(), "focus");
    await fireEvent.changeText(getReplyInput(), "Those spots");
    await advanceTime(20_000);
    expect(getFrameName()).toBe("Photo 1 of 2");
    await pressButton("Send");
    await advanceTime(5000);

    expect(getFrameName()).toBe("Photo 2 of 2");
    expect(socket.emitWithAck).toHaveBeenCalledWith(
      "message:send",
      expect.objectContaining({
        text: "Those spots",
        subject: { type: "story", id: expect.any(String) },
      }),
    );
  });

  it("keeps its frame when the photo is tapped to close the keyboard", async () => {
    await playStory();
    await fireEvent(getReplyInput(), "focus");

    await pressButton("Next photo");

    expect(getFrameName()).toBe("Photo 1 of 2");
  });

  it("keeps its unsent text across another keeper's story", async () => {
    await openViewer([createStoryGroup(), createStoryGroup()]);
    await fireEvent.changeText(getReplyInput(), "Half written");

    await pressButton("Next photo");
    expect(getReplyInput()).toHaveDisplayValue("");
    await pressButton("Previous photo");

    expect(getReplyInput()).toHaveDisplayValue("Half written");
  });
});

describe("deleting", () => {
  async function deleteFirstStory(texts, response) {
    const user = createCurrentUser();
    const stories = texts.flatMap((text) => createStoryGroup({ text }).stories);
    apiServer.use(http.delete("/posts/{id}", () => response));
    const app = await openViewer([{ author: user, stories }], { user });
    await pressButton("More options");
    await pressButton("Delete story");
    return app;
  }

  it("one of two stories continues with the other", async () => {
    await deleteFirstStory(["First", "Second"], new Response(null, { status: 204 }));

    expect(await screen.findByText("Second")).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "Pause" })).toBeOnTheScreen();
  });

  it("the only story closes the viewer", async () => {
    const { getPathname } = await deleteFirstStory(["First"], new Response(null, { status: 204 }));

    await waitFor(() => expect(getPathname()).toBe("/"));
  });

  it("keeps the story when the request fails", async () => {
    await deleteFirstStory(["First"], createProblemResponse(500, "internal_error"));

    await screen.findByRole("button", { name: "Pause" });

    expect(screen.getByText("First")).toBeOnTheScreen();
  });
});
