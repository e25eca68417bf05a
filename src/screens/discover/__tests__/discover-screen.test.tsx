import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useImperativeHandle } from "react";

import { createDiscoveredGecko, createDiscoveredKeeper } from "@/testing/discover-factories";
import { createFakeServices } from "@/testing/fake-services";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";
import { setOnline } from "@/testing/test-session";

const AMSTERDAM_AREA = { id: "1423:1848", latitude: 52.35, longitude: 4.85, keeperCount: 3 };

const findButton = (name) => screen.findByRole("button", { name });
const pressButton = async (name) => fireEvent.press(await findButton(name));
const pressRadio = async (name) => fireEvent.press(await screen.findByRole("radio", { name }));
const getSearchField = () => screen.getByLabelText("Morph, name, ID or keeper");
const readParameters = (request) => Object.fromEntries(new URL(request.url).searchParams);

/** `findNames` gives the geckos for a request's parameters. Resolves to the requests' parameters. */
async function openDiscover(findNames, options = {}) {
  const searches = [];
  apiServer.use(
    http.get("/discover/geckos", async ({ request, response }) => {
      searches.push(readParameters(request));
      const names = await findNames(readParameters(request));
      return response(200).json({ items: names.map(createDiscoveredGecko), nextCursor: null });
    }),
    http.get("/discover/count", async ({ request, response }) => {
      const names = await findNames(readParameters(request));
      return response(200).json({ count: names.length, isCapped: false });
    }),
  );
  await renderApp("/discover", options);
  await screen.findByText("Browse by morph");
  return searches;
}

function serveMap(areas = []) {
  apiServer.use(
    http.get("/discover/map", ({ response }) => response(200).json({ gridSize: 1, areas })),
  );
}

it("a slow earlier reply does not replace a later one", async () => {
  let resolveSlowReply;
  const slowReply = new Promise((resolve) => (resolveSlowReply = resolve));
  const searches = await openDiscover(({ query }) => (query === "mo" ? slowReply : [query]));
  await fireEvent.changeText(getSearchField(), "mo");
  await waitFor(() => expect(searches.at(-1).query).toBe("mo"));

  await fireEvent.changeText(getSearchField(), "mochi");
  await findButton(/^mochi/);
  resolveSlowReply(["Moss"]);

  await expect(findButton(/^Moss/)).rejects.toThrow();
  expect(await findButton(/^mochi/)).toBeOnTheScreen();
});

it("one character asks for more and is not searched", async () => {
  const searches = await openDiscover(() => []);

  await fireEvent.changeText(getSearchField(), "m");

  await screen.findByText("Type at least two characters to search.");
  expect(searches.map(({ query }) => query)).toEqual([""]);
});

it("a query with too many words states the limit and is not searched", async () => {
  const searches = await openDiscover(() => []);

  await fireEvent.changeText(getSearchField(), "red ".repeat(13));

  await screen.findByText("Shorten your search to 12 words and 100 characters.");
  expect(searches.map(({ query }) => query)).toEqual([""]);
});

it("a distance that was submitted without location can be removed", async () => {
  await openDiscover(() => []);
  await fireEvent.changeText(getSearchField(), "tiger within 500 km");
  await fireEvent(getSearchField(), "submitEditing");

  await pressButton("Any distance");

  expect(screen.queryByText("Location is off")).toBeNull();
});

it("with no result, the offered removal also takes the typed filter out of the field", async () => {
  await openDiscover(({ sex }) => (sex ? [] : ["Mochi"]));
  await fireEvent.changeText(getSearchField(), "male mochi");

  await pressButton(/Remove “Male”.*1 gecko/);

  expect(screen.queryByRole("button", { name: "Remove Male" })).toBeNull();
  await findButton(/^Mochi/);
  expect(getSearchField()).toHaveDisplayValue("mochi");
});

it("the filter sheet counts its draft and applies it only with its button", async () => {
  const searches = await openDiscover(({ sex }) => (sex ? ["Mochi"] : ["Mochi", "Onyx"]));
  await pressButton("Filters");

  await pressRadio("Female");
  await findButton("Show 1 gecko");
  expect(searches.at(-1).sex).toBeUndefined();
  await pressButton("Show 1 gecko");

  await findButton("Remove Female");
  await waitFor(() => expect(searches.at(-1).sex).toBe("female"));
});

it("a submitted search returns as a recent search", async () => {
  await openDiscover(() => []);
  await fireEvent.changeText(getSearchField(), "red lilly");
  await fireEvent(getSearchField(), "submitEditing");
  await pressButton("Clear search");

  await pressButton("red lilly");

  expect(getSearchField()).toHaveDisplayValue("red lilly");
});

it("turning location on sends the grid cell and no coordinates", async () => {
  const mapRequests = [];
  apiServer.use(
    http.get("/discover/map", ({ request, response }) => {
      mapRequests.push(readParameters(request));
      return response(200).json({ gridSize: 1, areas: [] });
    }),
  );
  await openDiscover(() => []);
  await pressRadio("Map");

  await pressButton("Turn on location");

  await waitFor(() => expect(mapRequests.at(-1).origin).toBe("1423:1848"));
  expect(JSON.stringify(mapRequests)).not.toMatch(/52\.37|4\.89/);
});

it("a blocked permission leads to the system settings", async () => {
  const services = createFakeServices();
  services.location.getPermission.mockResolvedValue("blocked");
  serveMap();
  await openDiscover(() => [], { services });
  await pressRadio("Map");

  await pressButton("Open Settings");

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

it("a failed map request offers Retry", async () => {
  apiServer.use(
    http.get("/discover/map", ({ response }) =>
      response.untyped(createProblemResponse(404, "not_found")),
    ),
  );
  await openDiscover(() => []);
  await pressRadio("Map");
  await screen.findByText("Couldn’t load the map’s keepers.");
  serveMap([AMSTERDAM_AREA]);

  await pressButton("Retry");

  expect(await findButton("3 keepers")).toBeOnTheScreen();
});

it("the map says when no keeper matches", async () => {
  serveMap();
  await openDiscover(() => []);
  await pressRadio("Map");

  await pressButton("Not now");

  expect(await screen.findByText("No keeper on the map matches this search.")).toBeOnTheScreen();
});

it("offline, the map drops the markers of the previous search", async () => {
  serveMap([AMSTERDAM_AREA]);
  await openDiscover(() => []);
  await pressRadio("Map");
  await findButton("3 keepers");
  await act(() => setOnline(false));

  await fireEvent.changeText(getSearchField(), "tiger");

  await screen.findByText("Connect to see the keepers in this area.");
  expect(screen.queryByRole("button", { name: "3 keepers" })).toBeNull();
});

describe("after a visit to another segment", () => {
  const FIJI_REGION = { latitude: -17, longitude: 178, latitudeDelta: 4, longitudeDelta: 2 };

  /** Resolves to a getter of the map's latest props, and to the spy on its camera. */
  async function openMap() {
    const animateToRegion = jest.fn();
    const MapView = jest.fn(({ ref }) => {
      useImperativeHandle(ref, () => ({ animateToRegion }));
      return null;
    });
    const services = { ...createFakeServices(), map: { isAvailable: true, View: MapView } };
    serveMap([AMSTERDAM_AREA]);
    await openDiscover(() => [], { services });
    await pressRadio("Map");
    return { getMapProps: () => MapView.mock.lastCall[0], animateToRegion };
  }

  async function leaveAndReturn() {
    await pressRadio("Geckos");
    await pressRadio("Map");
  }

  it("the map opens at the region where it was left", async () => {
    const { getMapProps } = await openMap();
    await act(() => getMapProps().onRegionChange(FIJI_REGION));

    await leaveAndReturn();

    expect(getMapProps().initialRegion).toEqual(FIJI_REGION);
  });

  it("a country filter does not move the camera again", async () => {
    const { animateToRegion } = await openMap();
    await fireEvent.changeText(getSearchField(), "in Holland");
    await waitFor(() => expect(animateToRegion).toHaveBeenCalled());

    await leaveAndReturn();

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  it("the dismissed location prompt stays away", async () => {
    await openMap();
    await pressButton("Not now");

    await leaveAndReturn();

    expect(screen.queryByText("Location is off")).toBeNull();
  });
});

it("a device without a map lists the keepers", async () => {
  const services = createFakeServices();
  services.map = { ...services.map, isAvailable: false };
  apiServer.use(
    http.get("/discover/keepers", ({ response }) =>
      response(200).json({ items: [createDiscoveredKeeper()], nextCursor: null }),
    ),
  );
  await openDiscover(() => [], { services });

  await pressRadio("Map");

  await screen.findByText("Fernhouse Geckos");
  expect(screen.queryByTestId("map")).toBeNull();
});
