import * as Sentry from "@sentry/react-native";

const URL_FIELDS = ["url", "from", "to"];

/** Query strings hold search terms, media signatures and sign-in codes. */
function removeQueryStrings(breadcrumb: Sentry.Breadcrumb): Sentry.Breadcrumb {
  const data = { ...breadcrumb.data };
  for (const field of URL_FIELDS) {
    const value: unknown = data[field];
    if (typeof value === "string") data[field] = value.replace(/[?#].*/s, "");
  }
  delete data["http.query"];
  delete data["http.fragment"];
  return { ...breadcrumb, data };
}

export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    beforeBreadcrumb: removeQueryStrings,
    // Breadcrumbs recorded by the native SDKs bypass `beforeBreadcrumb`.
    beforeSend: (event) => ({ ...event, breadcrumbs: event.breadcrumbs?.map(removeQueryStrings) }),
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
