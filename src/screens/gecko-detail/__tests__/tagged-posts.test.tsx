import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { TaggedPosts } from "@/screens/gecko-detail/tagged-posts";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { createPost } from "@/testing/post-factories";
import { renderWithProviders } from "@/testing/render-with-providers";
import { setOnline } from "@/testing/test-session";

function servePosts(items) {
  apiServer.use(
    http.get("/geckos/{id}/posts", ({ response }) =>
      response(200).json({ items, nextCursor: null }),
    ),
  );
}

describe("TaggedPosts", () => {
  it("loads the posts on Retry after a failure", async () => {
    const refusal = createProblemResponse(429, "rate_limited");
    apiServer.use(http.get("/geckos/{id}/posts", ({ response }) => response.untyped(refusal)));
    await renderWithProviders(<TaggedPosts geckoId="ember" canTag={false} />);
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    servePosts([createPost({ text: "Fired up" })]);

    await fireEvent.press(retryButton);

    expect(await screen.findByRole("button", { name: /Fired up/ })).toBeOnTheScreen();
  });

  it("says that the posts wait for a connection", async () => {
    await setOnline(false);

    await renderWithProviders(<TaggedPosts geckoId="ember" canTag={false} />);

    expect(await screen.findByText("Posts load when you’re back online.")).toBeOnTheScreen();
  });

  it("offers the owner to write the first post", async () => {
    servePosts([]);

    await renderWithProviders(<TaggedPosts geckoId="ember" canTag />);

    expect(await screen.findByRole("button", { name: "Tag in a new post" })).toBeOnTheScreen();
  });

  it("shows another keeper no empty section", async () => {
    servePosts([]);

    await renderWithProviders(<TaggedPosts geckoId="ember" canTag={false} />);

    await waitFor(() => expect(screen.queryByText("Posts")).toBeNull());
  });
});
