import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, View } from "react-native";
import MapView from "react-native-maps";

import { nativeMap } from "../map-view";
import { Pager } from "../pager";

const mockSetPage = jest.fn();

jest.mock("react-native-pager-view", () => {
  const { useImperativeHandle } = require("react");
  const { View: HostView } = require("react-native");
  return function MockPagerView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ setPage: mockSetPage }));
    return <HostView {...props} />;
  };
});
jest.mock("react-native-maps", () => ({ __esModule: true, default: jest.fn(() => null) }));

describe("the pager", () => {
  const pages = ["first", "second", "third"].map((name) => <View key={name} testID={name} />);
  const createPager = (pageIndex, onPageChange) => (
    <Pager pageIndex={pageIndex} onPageChange={onPageChange}>
      {pages}
    </Pager>
  );
  const selectPage = (position) =>
    fireEvent(screen.getByTestId("first"), "pageSelected", { nativeEvent: { position } });

  it("does not report the selection event for its initial page", async () => {
    const onPageChange = jest.fn();
    await render(createPager(1, onPageChange));

    await selectPage(1);

    expect(onPageChange).not.toHaveBeenCalled();
  });

  it("reports a swipe, and does not scroll again when `pageIndex` follows it", async () => {
    const onPageChange = jest.fn();
    await render(createPager(0, onPageChange));

    await selectPage(1);
    await screen.rerender(createPager(1, onPageChange));

    expect(onPageChange.mock.calls).toEqual([[1]]);
    expect(mockSetPage).not.toHaveBeenCalled();
  });

  it("scrolls to a new `pageIndex`", async () => {
    await render(createPager(0, jest.fn()));

    await screen.rerender(createPager(2, jest.fn()));

    expect(mockSetPage).toHaveBeenCalledWith(2);
  });
});

describe("the map", () => {
  async function renderMap(onRegionChange = jest.fn()) {
    const insets = { top: 0, bottom: 0 };
    await render(
      <nativeMap.View
        colorScheme="light"
        markers={[]}
        insets={insets}
        onRegionChange={onRegionChange}
      />,
    );
    return MapView.mock.lastCall[0];
  }

  it("is unavailable on Android without a Google Maps key", () => {
    expect(nativeMap.isAvailable).toBe(Platform.OS === "ios");
  });

  it("limits the zoom with a complete range on iOS, and a level on Android", async () => {
    const range = { minCenterCoordinateDistance: 100_000, maxCenterCoordinateDistance: 1e8 };

    expect(await renderMap()).toMatchObject(
      Platform.select({ ios: { cameraZoomRange: range }, android: { maxZoomLevel: 11 } }),
    );
  });

  it("reports a positive `longitudeDelta` across the antimeridian", async () => {
    const onRegionChange = jest.fn();
    const { onRegionChangeComplete } = await renderMap(onRegionChange);

    onRegionChangeComplete({ latitude: 0, longitude: 179, latitudeDelta: 9, longitudeDelta: -350 });

    expect(onRegionChange).toHaveBeenCalledWith(expect.objectContaining({ longitudeDelta: 10 }));
  });
});
