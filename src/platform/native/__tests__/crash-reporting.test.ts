import * as Sentry from "@sentry/react-native";

import { startCrashReporting } from "../crash-reporting";

jest.mock("@sentry/react-native", () => ({ init: jest.fn() }));

function getSentryOptions() {
  startCrashReporting("https://key@sentry.test/1");
  return Sentry.init.mock.lastCall[0];
}

it("stays off without a DSN", () => {
  startCrashReporting(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it("strips query strings from breadcrumbs", () => {
  const { beforeBreadcrumb } = getSentryOptions();

  const breadcrumb = beforeBreadcrumb({ data: { url: "https://api.test/media/1?signature=2" } });

  expect(breadcrumb.data).toEqual({ url: "https://api.test/media/1" });
});

it("keeps the iOS SDK from recording URLs, which no JavaScript filter would see", () => {
  expect(getSentryOptions().enableNetworkBreadcrumbs).toBe(false);
});

it("reports no session that ends without an error", () => {
  expect(getSentryOptions().enableAutoSessionTracking).toBe(false);
});
