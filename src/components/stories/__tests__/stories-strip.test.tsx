import { act, screen } from "@testing-library/react-native";
import { useEffect } from "react";

import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { createCurrentUser } from "@/testing/factories";
import { createFakeServices } from "@/testing/fake-services";
import { apiServer, http } from "@/testing/mock-api";
import { createPost } from "@/testing/post-factories";
import { renderWithProviders } from "@/testing/render-with-providers";
import { setOnline } from "@/testing/test-session";

import { StoriesStrip } from "../stories-strip";
import { StoryBubble } from "../story-bubble";

jest.mock("../story-bubble", () => {
  const module = jest.requireActual("../story-bubble");
  return { ...module, StoryBubble: jest.fn(module.StoryBubble) };
});

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

const local = { id: "photo", fileName: "user/photo.jpg", width: 1536, height: 2048 };
const payload = { id: "story", kind: "story", text: "", photos: [{ local }], geckoIds: [] };

function StripWithQueuedStory() {
  const { enqueueOperation } = useOfflineQueue();
  useEffect(() => void enqueueOperation({ type: "createPost", payload }), [enqueueOperation]);
  return <StoriesStrip />;
}

const findOwnBubble = (name) => screen.findByRole("button", { name });

it("the ring of a story shared offline says that it waits", async () => {
  await setOnline(false);

  await renderWithProviders(<StripWithQueuedStory />);

  expect(await findOwnBubble("Your story, Waiting…")).toBeOnTheScreen();
});

it("the ring says Not sent after three retries", async () => {
  const services = createFakeServices();
  services.photoFiles.uploadFile.mockResolvedValue({ status: 503, body: "", headers: {} });
  await renderWithProviders(<StripWithQueuedStory />, { services });
  await findOwnBubble("Your story, Sending…");

  await act(() => jest.advanceTimersByTimeAsync(13_000));

  expect(await findOwnBubble("Your story, Not sent")).toBeOnTheScreen();
});

it("the pending ring becomes the story's ring without waiting for the story list", async () => {
  const user = createCurrentUser();
  const expiresAt = new Date(Date.now() + 60_000).toISOString();
  const story = createPost({ id: "story", kind: "story", author: user, expiresAt });
  const storyList = Promise.withResolvers();
  apiServer.use(
    http.get("/stories", () => storyList.promise),
    http.post("/posts", ({ response }) => response(201).json({ ...story, isDeleted: false })),
  );
  await renderWithProviders(<StripWithQueuedStory />, { user });

  await findOwnBubble("Your story");

  const rings = StoryBubble.mock.calls.map(([{ ring }]) => ring);
  expect([...new Set(rings.slice(rings.indexOf("pending")))]).toEqual(["pending", "unseen"]);
});
