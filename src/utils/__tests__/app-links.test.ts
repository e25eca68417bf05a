import { getLinkingURL } from "expo-linking";

import { redirectSystemPath } from "@/app/+native-intent";
import { getLinkedRoute } from "@/utils/app-links";

jest.mock("expo-linking", () => ({ getLinkingURL: jest.fn(() => null) }));

it.each([
  ["crestkin://geckos/1", "/geckos/1"],
  ["crestkin:///posts/1?commentId=2", "/posts/1?commentId=2"],
  ["https://crestkin.example/open/keepers/@mossy", "/keepers/@mossy"],
  ["/weigh-all", "/weigh-all"],
  ["crestkin://", null],
  ["crestkin://settings/delete-account", null],
  ["https://crestkin.example//elsewhere.example/posts/1", null],
])("getLinkedRoute(%s) is %s", (url, expectedRoute) => {
  expect(getLinkedRoute(url)).toBe(expectedRoute);
});

it("a share link opens the app's route", () => {
  const path = "https://crestkin.example/open/geckos/1";

  expect(redirectSystemPath({ path, initial: true })).toBe("/geckos/1");
});

it("a launch link opens although the router timed out waiting for it", () => {
  getLinkingURL.mockReturnValueOnce("https://crestkin.example/open/geckos/1");

  expect(redirectSystemPath({ path: "crestkin:///", initial: true })).toBe("/geckos/1");
});

it("the sign-in callback causes no navigation", () => {
  const path = "crestkin://auth/callback?code=1&state=2";

  expect(redirectSystemPath({ path, initial: false })).toBeNull();
});

it("a sign-in callback that launches the app opens the first screen", () => {
  const path = "crestkin://auth/callback?code=1&state=2";

  expect(redirectSystemPath({ path, initial: true })).toBe("/");
});
