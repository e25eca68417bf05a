import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakeServices } from "@/testing/fake-services";
import { renderApp } from "@/testing/render-app";

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const waitForPath = (app, pathname) => waitFor(() => expect(app.getPathname()).toBe(pathname));

async function tapNotification(app, path) {
  const [listener] = app.services.notifications.subscribeToTaps.mock.lastCall;
  await act(async () => listener(path));
  await waitForPath(app, path);
}

describe("a notification's target", () => {
  it("has a Close button above a modal, which keeps its typed text", async () => {
    const app = await renderApp("/edit-profile");
    await fireEvent.changeText(await screen.findByLabelText("Name"), "Moss");

    await tapNotification(app, "/activity");
    await pressButton("Close");

    await waitForPath(app, "/edit-profile");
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

  it("can be retried, with the user still signed in", async () => {
    const { TabNavigator } = await renderCrashedApp();
    TabNavigator.mockImplementation(createFakeServices().navigation.TabNavigator);

    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: /^Geckos/ })).toBeOnTheScreen();
  });
});
