import { fireEvent, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { HttpResponse } from "msw";

import { apiServer, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";

jest.mock("expo-web-browser");

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

it("choosing Korean changes the text at once", async () => {
  await renderApp("/settings/language");

  await pressControl("radio", "한국어");

  expect(await screen.findByText("휴대폰 설정 따르기")).toBeVisible();
});

it("the appearance reaches the native chrome", async () => {
  const { services } = await renderApp("/settings/appearance");

  await pressControl("radio", "Dark");

  expect(services.setColorScheme).toHaveBeenLastCalledWith("dark");
});

it("a licence opens with its full text", async () => {
  await renderApp("/settings/licenses");

  await pressControl("button", /@babel\/runtime/);

  expect(await screen.findByText(/Sebastian McKenzie[^]*Permission is hereby/)).toBeOnTheScreen();
});

it("a legal page that no browser can open shows an error", async () => {
  openBrowserAsync.mockRejectedValue(new Error("No matching browser activity found"));
  await renderApp("/settings/about");

  await pressControl("link", "Privacy");

  expect(await screen.findByText(/Couldn’t open the page/)).toBeOnTheScreen();
});

describe("Delete account", () => {
  async function typeHandle(handle) {
    const app = await renderApp("/settings/delete-account");
    await fireEvent.changeText(await screen.findByLabelText("Type your handle to confirm"), handle);
    return app;
  }

  it("stays disabled until the handle matches", async () => {
    await typeHandle("moss");

    expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  });

  it("a failure keeps the user signed in and says so", async () => {
    apiServer.use(http.untyped.delete("*/me", () => HttpResponse.error()));
    const app = await typeHandle("@Mossy");

    await pressControl("button", "Delete my account");

    expect(await screen.findByText(/Can’t reach Crestkin/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/settings/delete-account");
  });
});
