import { act, renderHook } from "@testing-library/react-native";

import { useFrameTimer } from "../use-frame-timer";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderTimer(isRunning) {
  const onFinish = jest.fn();
  const { rerender } = await renderHook((props) => useFrameTimer(props.isRunning, onFinish), {
    initialProps: { isRunning },
  });
  return { onFinish, setIsRunning: (value) => rerender({ isRunning: value }) };
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

it("finishes after five seconds", async () => {
  const { onFinish } = await renderTimer(true);

  await advanceTime(5000);

  expect(onFinish).toHaveBeenCalledTimes(1);
});

it("does not count the time before it starts", async () => {
  const { onFinish, setIsRunning } = await renderTimer(false);
  await advanceTime(10_000);

  await setIsRunning(true);
  await advanceTime(4999);

  expect(onFinish).not.toHaveBeenCalled();
});

it("resumes with the time that was left", async () => {
  const { onFinish, setIsRunning } = await renderTimer(true);
  await advanceTime(3000);
  await setIsRunning(false);

  await setIsRunning(true);
  await advanceTime(2000);

  expect(onFinish).toHaveBeenCalledTimes(1);
});
