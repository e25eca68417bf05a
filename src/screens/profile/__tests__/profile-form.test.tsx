import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { HttpResponse } from "msw";

import { createProfile } from "@/testing/discover-factories";
import { createCurrentUser } from "@/testing/factories";
import { createFakeServices } from "@/testing/fake-services";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";
import { setOnline } from "@/testing/test-session";

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const pressSwitch = async (name) => fireEvent.press(await screen.findByRole("switch", { name }));
const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Opens `url` for `user`; `bodies` collects the saved profiles. */
async function openForm(url, user, services) {
  const app = await renderApp(url, { user, services });
  const bodies = [];
  const savedUser = { ...user, hasCompletedSetup: true };
  async function saveProfile({ request }) {
    bodies.push(await request.json());
    apiServer.use(http.get("/me", ({ response }) => response(200).json(savedUser)));
    return HttpResponse.json(savedUser);
  }
  apiServer.use(
    http.untyped.post("*/me/setup", saveProfile),
    http.untyped.patch("*/me", saveProfile),
  );
  return { ...app, bodies };
}

const openSetup = (services) =>
  openForm("/", createCurrentUser({ hasCompletedSetup: false }), services);
const openEditor = (fields) => openForm("/edit-profile", createCurrentUser(fields));

function refuseHandle() {
  const errors = [{ field: "handle", code: "handle_taken", detail: "" }];
  apiServer.use(
    http.untyped.patch("*/me", () => createProblemResponse(409, "handle_taken", { errors })),
  );
}

describe("Profile setup", () => {
  it("sends the grid cell, never the coordinates, and opens the feed", async () => {
    const app = await openSetup();
    await pressSwitch("Approximate location");
    await waitFor(() =>
      expect(screen.getByRole("switch", { name: "Approximate location" })).toBeChecked(),
    );
    await pressSwitch(/13 or older/);

    await pressButton("Start keeping");

    await waitFor(() => expect(app.getPathname()).toBe("/"));
    expect(app.bodies).toEqual([
      { handle: "mossy", displayName: "Mossy", geoCell: "1423:1848", hasAcceptedTerms: true },
    ]);
  });

  it("shows each problem beside its field and sends nothing", async () => {
    const app = await openSetup();
    await typeText("Name", " ");
    await typeText("Handle", "a-b");

    await pressButton("Start keeping");

    await waitFor(() => expect(screen.getAllByRole("alert")).toHaveLength(3));
    expect(app.bodies).toEqual([]);
  });

  it("offers a free handle when the typed one is taken", async () => {
    await openSetup();
    apiServer.use(
      http.get("/handles/{handle}", ({ response }) =>
        response(200).json({ isAvailable: false, suggestion: "ember2" }),
      ),
    );
    await typeText("Handle", "ember");

    await pressButton("Use @ember2");

    expect(screen.getByLabelText("Handle")).toHaveDisplayValue("ember2");
  });

  it("a denied location permission leaves the switch off and offers Settings", async () => {
    const services = createFakeServices();
    services.location.requestPermission.mockResolvedValue("blocked");
    await openSetup(services);

    await pressSwitch("Approximate location");
    await pressButton("Open Settings");

    expect(screen.getByRole("switch", { name: "Approximate location" })).not.toBeChecked();
    expect(screen.getByRole("alert", { name: /Location access is off/ })).toBeVisible();
    expect(services.openSystemSettings).toHaveBeenCalled();
  });
});

describe("Edit profile", () => {
  it("removing the location sends only that change, and closes without a question", async () => {
    const app = await openEditor({ geoCell: "1423:1848" });
    await pressSwitch("Approximate location");

    await pressButton("Save");

    await waitFor(() => expect(app.getPathname()).toBe("/"));
    expect(app.bodies).toEqual([{ geoCell: null }]);
    expect(app.services.showConfirmation).not.toHaveBeenCalled();
  });

  it("the bio limit counts an emoji sequence as one character", async () => {
    await openEditor();

    await typeText("Bio", `${"a".repeat(300)}👨‍👩‍👧‍👦`);
    expect(await screen.findByText("Use 300 characters or fewer.")).toBeVisible();

    await typeText("Bio", `${"a".repeat(299)}👨‍👩‍👧‍👦`);
    await waitFor(() => expect(screen.queryByRole("alert")).toBeNull());
  });

  it("a refusal appears on its field and keeps the text", async () => {
    await openEditor();
    refuseHandle();
    await typeText("Handle", "ember");

    await pressButton("Save");

    expect(await screen.findByText("That handle is taken.")).toBeVisible();
    expect(screen.getByLabelText("Handle")).toHaveDisplayValue("ember");
  });

  it("Close asks before it discards changes", async () => {
    const app = await openEditor();
    app.services.showConfirmation.mockResolvedValueOnce(false);
    await typeText("Name", "Moss");

    await pressButton("Close");
    await waitFor(() => expect(app.services.showConfirmation).toHaveBeenCalled());
    expect(app.getPathname()).toBe("/edit-profile");

    await pressButton("Close");
    await waitFor(() => expect(app.getPathname()).toBe("/"));
  });
});

describe("Edit profile offline", () => {
  /** Saves `text` in the field `label` from Me, without a network. */
  async function saveOffline(label, text) {
    const user = createCurrentUser();
    apiServer.use(
      http.get("/users/{id}", ({ response }) => response(200).json(createProfile({ id: user.id }))),
    );
    const app = await openForm("/me", user);
    await pressButton("Edit profile");
    await act(() => setOnline(false));
    await typeText(label, text);
    await pressButton("Save");
    await waitFor(() => expect(app.getPathname()).toBe("/me"));
    return app;
  }

  it("shows the edit on Me as unsent", async () => {
    await saveOffline("Bio", "Red projects");

    expect(screen.getByText("Red projects")).toBeOnTheScreen();
    expect(screen.getByText("Changes not sent yet")).toBeOnTheScreen();
  });

  it("sends the edit once online", async () => {
    const app = await saveOffline("Bio", "Red projects");

    await act(() => setOnline(true));

    await waitFor(() => expect(app.bodies).toEqual([{ bio: "Red projects" }]));
  });

  it("starts a second edit from the unsent one", async () => {
    await saveOffline("Bio", "Red projects");

    await pressButton("Edit profile");

    expect(await screen.findByLabelText("Bio")).toHaveDisplayValue("Red projects");
  });

  it("reopens an edit that was refused later from the Outbox", async () => {
    await saveOffline("Handle", "ember");
    refuseHandle();
    await act(() => setOnline(true));
    await act(() => router.push("/outbox"));

    await pressButton("Edit draft");

    expect(await screen.findByLabelText("Handle")).toHaveDisplayValue("ember");
  });
});
