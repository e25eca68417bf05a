import * as Sentry from "@sentry/react-native";

/** Query strings hold search terms, grid cells and media signatures. */
function removeQueryString(breadcrumb: Sentry.Breadcrumb): Sentry.Breadcrumb {
  const url: unknown = breadcrumb.data?.url;
  if (typeof url !== "string") return breadcrumb;
  return { ...breadcrumb, data: { ...breadcrumb.data, url: url.replace(/[?#].*/s, "") } };
}

export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Sessions would contact Sentry on every start; the privacy page names crash reports only.
    enableAutoSessionTracking: false,
    // The iOS SDK would record complete URLs, and send them with a native crash past any JS filter.
    enableNetworkBreadcrumbs: false,
    beforeBreadcrumb: removeQueryString,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
