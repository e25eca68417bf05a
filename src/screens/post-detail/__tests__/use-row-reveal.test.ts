import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { useRowReveal } from "../use-row-reveal";

it("the answered comment is scrolled into view once the keyboard has opened", async () => {
  const rows = [{ key: "first" }, { key: "answered" }];
  const { result } = await renderHook(() => useRowReveal(rows));
  const scrollToIndex = jest.fn();
  result.current.listRef.current = { scrollToIndex };
  await act(async () => result.current.onLoad());

  await act(async () => result.current.revealRowAboveKeyboard("answered"));
  expect(scrollToIndex).not.toHaveBeenCalled();
  await act(async () => DeviceEventEmitter.emit("keyboardDidShow", {}));

  expect(scrollToIndex.mock.calls).toEqual([[expect.objectContaining({ index: 1 })]]);
});
