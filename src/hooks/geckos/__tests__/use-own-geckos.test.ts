import { act, waitFor } from "@testing-library/react-native";

import { useOwnGeckos } from "@/hooks/geckos/use-own-geckos";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { loadWeights } from "@/state/collection/collection-storage";
import { createPhoto } from "@/testing/factories";
import { createGecko, createWeightEntry, serveCollection } from "@/testing/gecko-factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { renderHookWithProviders } from "@/testing/render-with-providers";
import { setOnline } from "@/testing/test-session";

const useCollectionAndQueue = () => ({ ...useOwnGeckos(), queue: useOfflineQueue() });

async function renderSyncedCollection(geckos, entries = []) {
  serveCollection(geckos, entries);
  const view = await renderHookWithProviders(useCollectionAndQueue);
  await waitFor(() => expect(view.result.current.geckos).toHaveLength(geckos.length));
  await waitFor(() => expect(view.session.queryClient.isFetching()).toBe(0));
  return {
    ...view,
    findGecko: (id) => view.result.current.geckos.find((gecko) => gecko.id === id),
    refreshList: () => act(() => view.result.current.refreshList()),
    enqueueOperation: (operation) =>
      act(() => view.result.current.queue.enqueueOperation(operation)),
  };
}

describe("synchronizing", () => {
  it("loads a collection larger than one batch", async () => {
    const geckos = Array.from({ length: 250 }, () => createGecko());

    const { result } = await renderSyncedCollection(geckos);

    expect(new Set(result.current.geckos.map(({ id }) => id)).size).toBe(250);
  });

  it("fetches only the gecko whose version changed", async () => {
    const [changed, unchanged] = [createGecko(), createGecko()];
    const { refreshList, findGecko } = await renderSyncedCollection([changed, unchanged]);
    const requestedIds = serveCollection([{ ...changed, name: "Fig", version: "2" }, unchanged]);

    await refreshList();

    expect(findGecko(changed.id).name).toBe("Fig");
    expect(requestedIds).toEqual({ geckos: [changed.id], weights: [changed.id] });
  });

  it("gives the photos a renewed signature", async () => {
    const gecko = createGecko({ id: "ember", photos: [createPhoto({ key: "cover" })] });
    const { refreshList, findGecko } = await renderSyncedCollection([gecko]);
    serveCollection([gecko], [], "signature=renewed");

    await refreshList();

    expect(findGecko("ember").coverPhoto.urls.small).toBe(
      "http://api.test/geckos/ember/photos/cover/small?signature=renewed",
    );
  });

  it("fetches no gecko when only the signature was renewed", async () => {
    const coverPhoto = createPhoto({ urls: { small: "http://api.test/photo?expires=1" } });
    const gecko = createGecko({ coverPhoto, photos: [coverPhoto] });
    const { refreshList } = await renderSyncedCollection([gecko]);
    const requestedIds = serveCollection([gecko], [], "signature=renewed");

    await refreshList();

    expect(requestedIds).toEqual({ geckos: [], weights: [] });
  });

  it("erases a gecko that left the collection, with its weights", async () => {
    const gecko = createGecko();
    const entries = [createWeightEntry({ geckoId: gecko.id })];
    const { refreshList, result, session } = await renderSyncedCollection([gecko], entries);
    serveCollection([]);

    await refreshList();

    expect(result.current.geckos).toEqual([]);
    expect(loadWeights(session.storage, gecko.id)).toEqual([]);
  });

  it("keeps the stored collection when a sync fails", async () => {
    const { refreshList, result } = await renderSyncedCollection([createGecko()]);
    apiServer.use(
      http.get("/gecko-versions", ({ response }) =>
        response.untyped(createProblemResponse(429, "rate_limited")),
      ),
    );

    await refreshList();

    expect(result.current).toMatchObject({ geckos: [{}], error: null, hasSyncFailed: true });
  });

  it("keeps a save that finished while an older response was on its way", async () => {
    const gecko = createGecko();
    const { result, enqueueOperation, findGecko } = await renderSyncedCollection([gecko]);
    const staleResponse = Promise.withResolvers();
    serveCollection([{ ...gecko, version: "2" }]);
    apiServer.use(
      http.get("/weights", async ({ response }) => {
        await staleResponse.promise;
        return response(200).json({ items: [], nextCursor: null });
      }),
      http.patch("/geckos/{id}", ({ response }) => response(200).json({ ...gecko, name: "Fig" })),
    );
    await act(async () => void result.current.refreshList());
    const payload = { geckoId: gecko.id, name: "Fig", changes: { name: "Fig" } };
    await enqueueOperation({ type: "updateGecko", payload });
    await waitFor(() => expect(findGecko(gecko.id).syncStatus).toBeUndefined());

    staleResponse.resolve();

    await waitFor(() => expect(result.current.isRefreshing).toBe(false));
    expect(findGecko(gecko.id).name).toBe("Fig");
  });
});

describe("offline", () => {
  it("has the geckos on the first render of a new session", async () => {
    const { user, unmount } = await renderSyncedCollection([createGecko({ name: "Fig" })]);
    await unmount();
    await setOnline(false);

    const { result } = await renderHookWithProviders(useOwnGeckos, { user });

    expect(result.current).toMatchObject({ isPending: false, geckos: [{ name: "Fig" }] });
  });

  it("flags a queued weight that drops from a stored one", async () => {
    const gecko = createGecko();
    const stored = createWeightEntry({ geckoId: gecko.id, date: "2024-03-01", grams: 30 });
    const { enqueueOperation, findGecko } = await renderSyncedCollection([gecko], [stored]);
    await setOnline(false);

    const entry = createWeightEntry({ geckoId: gecko.id, date: "2024-03-08", grams: 24 });
    await enqueueOperation({ type: "createWeight", payload: { geckoName: gecko.name, entry } });

    expect(findGecko(gecko.id)).toMatchObject({
      syncStatus: "pending",
      latestWeight: { grams: 24, dropPercent: 20 },
    });
  });

  it("keeps the identity of the geckos that a queued change does not touch", async () => {
    const [deleted, other] = [createGecko(), createGecko()];
    const { enqueueOperation, findGecko, result } = await renderSyncedCollection([deleted, other]);
    const otherBefore = findGecko(other.id);
    await setOnline(false);

    await enqueueOperation({
      type: "deleteGecko",
      payload: { geckoId: deleted.id, name: deleted.name },
    });

    expect(result.current.geckos).toHaveLength(1);
    expect(result.current.geckos[0]).toBe(otherBefore);
  });
});
