import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { useRelativeTime } from "@/hooks/use-relative-time";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { createPost } from "@/testing/post-factories";
import { setOnline } from "@/testing/test-session";

import { renderFeed } from "./render-feed";

// Every card calls this hook once a render, with its post's creation time.
jest.mock("@/hooks/use-relative-time", () => ({
  useRelativeTime: jest.fn(jest.requireActual("@/hooks/use-relative-time").useRelativeTime),
}));

function recordLikeRequests() {
  const methods = [];
  const handleRequest = ({ request, response }) => {
    methods.push(request.method);
    return response(204).empty();
  };
  apiServer.use(
    http.put("/posts/{id}/like", handleRequest),
    http.delete("/posts/{id}/like", handleRequest),
  );
  return methods;
}

const pressButton = (name) => fireEvent.press(screen.getAllByRole("button", { name })[0]);

describe("a like", () => {
  it("renders only its own row", async () => {
    const posts = [createPost({ text: "A" }), createPost({ text: "B" }), createPost({ text: "C" })];
    const methods = recordLikeRequests();
    await renderFeed(posts);
    await screen.findByText("C");
    useRelativeTime.mockClear();

    await pressButton("Like");
    await screen.findByRole("button", { name: "1 like" });
    await waitFor(() => expect(methods).toEqual(["PUT"]));

    expect(new Set(useRelativeTime.mock.calls.flat())).toEqual(new Set([posts[0].createdAt]));
  });

  it("shows offline, and only the last intent is sent on reconnect", async () => {
    const methods = recordLikeRequests();
    await renderFeed([createPost()]);
    await setOnline(false);

    for (const name of ["Like", "Unlike", "Like"]) await pressButton(name);
    expect(screen.getByRole("button", { name: "1 like" })).toBeOnTheScreen();
    await setOnline(true);

    await waitFor(() => expect(methods).toEqual(["PUT"]));
  });

  it("is taken back by Discard in the outbox, without a question", async () => {
    const { services } = await renderFeed([createPost()]);
    await setOnline(false);
    await pressButton("Like");
    await act(async () => router.push("/outbox"));

    await pressButton("Discard");
    await act(async () => router.back());

    expect(screen.getByRole("button", { name: "Like" })).toBeOnTheScreen();
    expect(services.showConfirmation).not.toHaveBeenCalled();
  });

  it("is taken back with the reason when the server refuses it", async () => {
    const refusal = Promise.withResolvers();
    apiServer.use(http.put("/posts/{id}/like", () => refusal.promise));
    await renderFeed([createPost({ likeCount: 4 })]);

    await pressButton("Like");
    await screen.findByRole("button", { name: "5 likes" });
    refusal.resolve(createProblemResponse(404, "not_found"));

    expect(await screen.findByRole("button", { name: "4 likes" })).toBeOnTheScreen();
    expect(screen.getByText(/was undone. That’s no longer available/)).toBeOnTheScreen();
  });

  it("follows a double tap on the photo", async () => {
    const methods = recordLikeRequests();
    await renderFeed([createPost()]);

    await pressButton("Photo 1 of 1");
    await pressButton("Photo 1 of 1");

    await waitFor(() => expect(methods).toEqual(["PUT"]));
  });
});

it("a post that is saved offline is in Saved at once", async () => {
  await renderFeed([createPost({ text: "Care sheet" })]);
  await setOnline(false);

  await pressButton("Save post");
  await act(async () => router.push("/saved"));

  expect(await screen.findByText("Care sheet")).toBeOnTheScreen();
});
