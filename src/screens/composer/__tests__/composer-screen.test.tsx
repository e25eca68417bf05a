import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { router } from "expo-router";

import { createCurrentUser } from "@/testing/factories";
import { createFakeServices } from "@/testing/fake-services";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { createPost } from "@/testing/post-factories";
import { renderApp } from "@/testing/render-app";
import { setOnline } from "@/testing/test-session";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: jest.fn((uri) => ({
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async () => ({ uri, width: 2048, height: 1536 }),
      }),
    })),
  },
}));

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const typeCaption = (text) => fireEvent.changeText(screen.getByLabelText("Caption"), text);

async function openComposer(options) {
  const requestBodies = [];
  apiServer.use(
    http.get("/feed", ({ response }) => response(200).json({ items: [], nextCursor: null })),
    http.post("/posts", async ({ request, response }) => {
      const body = await request.json();
      requestBodies.push(body);
      return response(201).json({
        ...createPost({ id: body.id, text: body.text }),
        isDeleted: false,
      });
    }),
  );
  const app = await renderApp("/", options);
  await screen.findByText("Follow keepers or post your first gecko");
  await pressButton("New post");
  return { ...app, requestBodies };
}

async function pickPhotos(fileSizes) {
  const assets = fileSizes.map((fileSize, index) => ({
    uri: `file:///cache/${index}.heic`,
    fileSize,
  }));
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  await pressButton("Gallery");
  await screen.findByRole("button", { name: "Remove photo 1" });
}

describe("photos", () => {
  it("over 15 MB are reported, and the others are kept", async () => {
    await openComposer();

    await pickPhotos([15 * 1024 * 1024, 15 * 1024 * 1024 + 1, undefined]);

    expect(screen.getByText("2 of 10")).toBeOnTheScreen();
    expect(screen.getByText("1 photo is over 15 MB and wasn’t added.")).toBeOnTheScreen();
  });

  it("are resized to 2048 px", async () => {
    await openComposer();

    await pickPhotos([1]);

    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith("file:///cache/0.heic", {
      maxWidth: 2048,
      maxHeight: 2048,
    });
  });

  it("leave no copy in the picker’s cache, even when refused", async () => {
    const { services } = await openComposer();

    await pickPhotos([1, 15 * 1024 * 1024 + 1]);

    expect(services.photoFiles.deletePickedFile.mock.calls.flat()).toEqual([
      "file:///cache/0.heic",
      "file:///cache/1.heic",
    ]);
  });

  it("are posted in the chosen order, whichever upload finishes first", async () => {
    const services = createFakeServices();
    const uploads = [];
    services.photoFiles.uploadFile.mockImplementation(({ url }) => {
      const key = new URL(url).searchParams.get("id");
      return new Promise((resolve) => {
        uploads.push({
          key,
          finish: () => resolve({ status: 201, body: JSON.stringify({ key }), headers: {} }),
        });
      });
    });
    const { requestBodies } = await openComposer({ services });
    await pickPhotos([1, 1, 1]);
    await pressButton("Options for photo 1 of 3");
    await pressButton("Move later");
    await pressButton("Share");

    const [a, b, c] = uploads;
    for (const upload of [c, a, b]) await act(async () => upload.finish());

    await waitFor(() => expect(requestBodies[0]?.photoKeys).toEqual([b.key, a.key, c.key]));
    expect(uploads).toHaveLength(3);
  });

  it("can be added from the end of the row until there are ten", async () => {
    await openComposer();
    await pickPhotos(Array(9).fill(1));
    const assets = [{ uri: "file:///cache/tenth.jpg", fileSize: 1 }];
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });

    await pressButton("Add more");

    expect(await screen.findByText("10 of 10")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add more" })).toBeNull();
  });

  it("are recovered when Android ended the app behind the camera", async () => {
    const user = createCurrentUser();
    const { unmount } = await renderApp("/compose", { user });
    launchCameraAsync.mockReturnValueOnce(new Promise(() => undefined));
    await pressButton("Camera");
    await unmount();
    const assets = [{ uri: "file:///cache/camera.jpg", fileSize: 1 }];
    getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets });

    await renderApp("/compose", { user });

    expect(await screen.findByText("1 of 10")).toBeOnTheScreen();
  });

  it("offer the gallery and Settings when the camera is denied", async () => {
    const services = createFakeServices();
    services.camera.requestPermission.mockResolvedValue("blocked");
    await openComposer({ services });

    await pressButton("Camera");
    await pressButton("Open Settings");

    expect(screen.getByRole("button", { name: "Use gallery" })).toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalled();
  });
});

describe("sharing", () => {
  it("offline puts one pending post on the feed, which is sent on reconnect", async () => {
    const { requestBodies, getPathname, services } = await openComposer();
    await setOnline(false);
    await pickPhotos([1]);
    await typeCaption("No signal down here");

    await pressButton("Share");
    expect(await screen.findByText("Sends when you’re back online")).toBeOnTheScreen();
    expect(getPathname()).toBe("/");
    await setOnline(true);

    await screen.findByRole("button", { name: "Like" });
    expect(screen.getAllByText("No signal down here")).toHaveLength(1);
    expect(requestBodies).toHaveLength(1);
    expect(services.photoFiles.deleteFile).toHaveBeenCalledTimes(1);
  });

  it("waits for photos that are still being resized", async () => {
    const services = createFakeServices();
    await openComposer({ services });
    await pickPhotos([1]);
    const savedFile = Promise.withResolvers();
    services.photoFiles.saveFile.mockReturnValueOnce(savedFile.promise);

    await pickPhotos([1]);
    await waitFor(() => expect(screen.getByRole("button", { name: "Share" })).toBeDisabled());
    savedFile.resolve("user/second.jpg");

    await screen.findByText("2 of 10");
    expect(screen.getByRole("button", { name: "Share" })).toBeEnabled();
  });

  it("keeps an overlong caption and says why", async () => {
    const { getPathname } = await openComposer();
    await pickPhotos([1]);
    await typeCaption("a".repeat(2001));

    await pressButton("Share");

    expect(getPathname()).toBe("/compose");
    expect(screen.getByText(/characters or fewer/)).toBeOnTheScreen();
  });

  it("a refused post returns from the outbox with its text and photos", async () => {
    await openComposer();
    apiServer.use(
      http.post("/posts", ({ response }) =>
        response.untyped(createProblemResponse(422, "tagged_gecko_not_owned")),
      ),
    );
    await pickPhotos([1, 1]);
    await typeCaption("Keep me");
    await pressButton("Share");

    await pressButton("1 item wasn’t sent");
    await pressButton("Edit draft");

    expect(await screen.findByDisplayValue("Keep me")).toBeOnTheScreen();
    expect(screen.getByText("2 of 10")).toBeOnTheScreen();
  });
});

describe("the draft", () => {
  it("gains the hashtag of the opening screen, although it holds a longer one", async () => {
    await openComposer();
    await typeCaption("#lillywhite");
    await act(async () => router.back());
    await pressButton("Keep draft");

    await act(async () => router.push("/compose?hashtag=lilly"));

    expect(await screen.findByLabelText("Caption")).toHaveDisplayValue("#lillywhite #lilly ");
  });

  it("returns after a restart, with its tag", async () => {
    const user = createCurrentUser();
    const { unmount } = await renderApp("/compose?geckoId=ember", { user });
    await pickPhotos([1, 1]);
    await typeCaption("Half written");
    await unmount();

    const { requestBodies, services } = await openComposer({ user });
    expect(await screen.findByDisplayValue("Half written")).toBeOnTheScreen();
    expect(services.photoFiles.deleteFile).not.toHaveBeenCalled();
    await pressButton("Share");

    await waitFor(() => expect(requestBodies[0]?.photoKeys).toHaveLength(2));
    expect(requestBodies[0].geckoIds).toEqual(["ember"]);
  });

  it.each([
    ["Keep draft", "Half written"],
    ["Discard draft", ""],
  ])("is asked about on Back; after %s the caption is %j", async (answer, expectedCaption) => {
    const { getPathname } = await openComposer();
    await typeCaption("Half written");

    await act(async () => router.back());
    expect(getPathname()).toBe("/compose");
    await pressButton(answer);
    await pressButton("New post");

    expect(await screen.findByLabelText("Caption")).toHaveDisplayValue(expectedCaption);
  });
});
