import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import * as userSession from "@/state/session/user-session";
import { createFakeServices } from "@/testing/fake-services";
import { renderApp, tapNotification, waitForPathname } from "@/testing/render-app";

jest.mock("@/screens/settings/about-screen", () => ({
  AboutScreen() {
    throw new Error("AboutScreen failed");
  },
}));

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

describe("a notification's target", () => {
  it("opens above the tabs when its tap launched the app", async () => {
    const services = createFakeServices();
    services.notifications.subscribeToTaps.mockImplementationOnce((listener) => {
      listener("/activity");
      return () => undefined;
    });
    const app = await renderApp("/", { services });
    await waitForPathname(app, "/activity");

    await act(async () => router.back());

    expect(app.getPathname()).toBe("/");
  });

  it("has a Close button above a modal, which keeps its typed text", async () => {
    const app = await renderApp("/edit-profile");
    await fireEvent.changeText(await screen.findByLabelText("Name"), "Moss");

    await tapNotification(app, "/activity");
    await pressButton("Close");

    await waitForPathname(app, "/edit-profile");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Moss");
  });

  it("is an ordinary card above a card", async () => {
    const app = await renderApp("/settings");

    await tapNotification(app, "/activity");

    expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
  });
});

describe("a render error", () => {
  const error = new Error("TabNavigator failed");

  async function renderCrashedApp() {
    const services = createFakeServices();
    const TabNavigator = jest.spyOn(services.navigation, "TabNavigator");
    TabNavigator.mockImplementation(() => {
      throw error;
    });
    const app = await renderApp("/", { services });
    await screen.findByRole("heading", { name: "Something went wrong" });
    return { ...app, TabNavigator };
  }

  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => undefined));
  afterEach(() => console.error.mockRestore());

  it("is reported", async () => {
    const { services } = await renderCrashedApp();

    expect(services.reportError).toHaveBeenCalledWith(error);
  });

  it("releases the session, so that a retry does not run beside it", async () => {
    const sessionSpy = jest.spyOn(userSession, "createUserSession");

    await renderCrashedApp();

    expect(sessionSpy.mock.results.at(-1).value.signal.aborted).toBe(true);
  });

  it("that a screen repeats every time is left behind by a retry", async () => {
    const app = await renderApp("/settings");
    await pressButton(/^About/);

    await pressButton("Retry");

    await waitForPathname(app, "/");
    expect(await screen.findByRole("button", { name: /^Geckos/ })).toBeOnTheScreen();
  });

  it("can be retried, with the user still signed in", async () => {
    const { TabNavigator } = await renderCrashedApp();
    TabNavigator.mockImplementation(createFakeServices().navigation.TabNavigator);

    await pressButton("Retry");

    expect(await screen.findByRole("button", { name: /^Geckos/ })).toBeOnTheScreen();
  });
});

describe("the iOS status bar", () => {
  const getStatusBarStyle = () =>
    screen.container.queryAll(({ props }) => props.statusBarStyle)[0].props.statusBarStyle;

  it("is light over the photo of Sign-in", async () => {
    await renderApp("/", { user: null });

    await waitFor(() => expect(getStatusBarStyle()).toBe("light"));
  });

  it("follows the theme on other screens", async () => {
    await renderApp("/settings");

    expect(getStatusBarStyle()).toBe("auto");
  });
});
