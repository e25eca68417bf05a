import { screen } from "@testing-library/react-native";

import { renderWithProviders } from "@/testing/render-with-providers";

import { RichText } from "../rich-text";

it("a handle that the server bound is a link, whatever its case", async () => {
  const mentions = [{ handle: "tom_k", userId: "tom" }];

  await renderWithProviders(<RichText text="Ask @Tom_K" mentions={mentions} />);

  expect(screen.getByRole("link", { name: "@Tom_K" })).toBeOnTheScreen();
});

it("any other handle is plain text, so it never opens a later holder", async () => {
  await renderWithProviders(<RichText text="Ask @tom_k" />);

  expect(screen.queryByRole("link")).toBeNull();
});
