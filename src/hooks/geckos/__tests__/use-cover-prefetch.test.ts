import { act, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import { useCoverPrefetch } from "@/hooks/geckos/use-cover-prefetch";
import { createPhoto } from "@/testing/factories";
import { createGecko, serveCollection } from "@/testing/gecko-factories";
import { renderHookWithProviders } from "@/testing/render-with-providers";

const getCachePath = jest.spyOn(Image, "getCachePathAsync");
const loadImage = jest.spyOn(Image, "loadAsync");

const createGeckoWithCover = (key, fields) =>
  createGecko({ idCode: key, photos: [createPhoto({ key })], ...fields });
const listLoadedKeys = () => loadImage.mock.calls.map(([{ cacheKey }]) => cacheKey);

function renderPrefetch(geckos) {
  serveCollection(geckos);
  return renderHookWithProviders(useCoverPrefetch);
}

beforeEach(() => {
  getCachePath.mockResolvedValue(null);
  loadImage.mockResolvedValue({ release: jest.fn() });
});

it("downloads only the covers that are not in the disk cache", async () => {
  getCachePath.mockImplementation(async (key) => (key === "a-small" ? "/cache/a" : null));

  await renderPrefetch([createGeckoWithCover("a"), createGeckoWithCover("b")]);

  await waitFor(() => expect(listLoadedKeys()).toEqual(["b-small"]));
});

it("leaves out a sold gecko", async () => {
  await renderPrefetch([createGeckoWithCover("a", { status: "sold" }), createGeckoWithCover("b")]);

  await waitFor(() => expect(listLoadedKeys()).toEqual(["b-small"]));
});

it("downloads at most 200 covers", async () => {
  await renderPrefetch(Array.from({ length: 201 }, (_, index) => createGeckoWithCover(`${index}`)));

  await waitFor(() => expect(loadImage).toHaveBeenCalled());
  expect(loadImage).toHaveBeenCalledTimes(200);
});

it("stops when the session ends", async () => {
  const download = Promise.withResolvers();
  loadImage.mockReturnValue(download.promise);
  const { unmount } = await renderPrefetch([createGeckoWithCover("a"), createGeckoWithCover("b")]);
  await waitFor(() => expect(loadImage).toHaveBeenCalled());

  await unmount();
  await act(async () => download.resolve({ release: jest.fn() }));

  expect(listLoadedKeys()).toEqual(["a-small"]);
});
