import { act, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";

import { PlatformContext } from "@/platform/platform-context";
import type { PlatformServices } from "@/platform/platform-services";
import type { CurrentUser } from "@/state/session/user-session";

import { createCurrentUser } from "./factories";
import { createFakeServices } from "./fake-services";
import { getFakeSocket } from "./fake-socket";
import { startTestSession } from "./test-session";

type RenderAppOptions = {
  /** Null starts signed out. */
  user?: CurrentUser | null;
  services?: PlatformServices;
};

/** Starts the whole app at `initialUrl` with the real router, which turns on fake timers. */
export async function renderApp(initialUrl = "/", options: RenderAppOptions = {}) {
  const { user = createCurrentUser(), services = createFakeServices() } = options;
  // Leaves the token and the user on the device, for the app to restore.
  if (user) await startTestSession({ user, services });

  const wrapper = ({ children }: { children: ReactNode }) => (
    <PlatformContext value={services}>{children}</PlatformContext>
  );
  const result = await renderRouter("src/app", { initialUrl, wrapper });
  await waitFor(() => expect(result.getRouterState()?.routes[0]?.state).toBeDefined());
  return { ...result, user, services, socket: user && getFakeSocket() };
}

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export function waitForPathname(app: RenderedApp, pathname: string): Promise<void> {
  return waitFor(() => expect(app.getPathname()).toBe(pathname));
}

/** Taps a notification and waits for its screen. */
export async function tapNotification(app: RenderedApp, pathname: string): Promise<void> {
  const listener = jest.mocked(app.services.notifications.subscribeToTaps).mock.lastCall?.[0];
  await act(async () => listener?.(pathname));
  await waitForPathname(app, pathname);
}
