import { useEffect, useEffectEvent, useRef } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

const FRAME_DURATION_MS = 5000;

/** Calls `onFinish` after five seconds of running time. Returns the progress, from 0 to 1. */
export function useFrameTimer(isRunning: boolean, onFinish: () => void): SharedValue<number> {
  const progress = useSharedValue(0);
  const remainingMsRef = useRef(FRAME_DURATION_MS);
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    if (!isRunning) return;
    const startTime = Date.now();
    const duration = remainingMsRef.current;
    const timeout = setTimeout(() => handleFinish(), duration);
    // The bar shows the time that is left, so Reduce Motion must not complete it at once.
    progress.set(
      withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );

    return () => {
      clearTimeout(timeout);
      cancelAnimation(progress);
      remainingMsRef.current = Math.max(0, duration - (Date.now() - startTime));
    };
  }, [isRunning, progress]);

  return progress;
}
