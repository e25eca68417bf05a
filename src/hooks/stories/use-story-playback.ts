import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";

import { useIsScreenReaderEnabled } from "@/hooks/use-is-screen-reader-enabled";
import { getStartFrameIndex, listFrames, type StoryGroup } from "@/state/story-groups";

import { useRecordFrameView } from "./use-story-actions";

export type StoryPlaybackOptions = {
  group: StoryGroup;
  /** False for the pages beside the current one, which are mounted for the swipe. */
  isActive: boolean;
  onNextKeeper: () => void;
  /** Undefined for the first keeper. */
  onPreviousKeeper: (() => void) | undefined;
};

function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** One keeper's frames: which one shows, and whether its five seconds are running. */
export function useStoryPlayback({
  group,
  isActive,
  onNextKeeper,
  onPreviousKeeper,
}: StoryPlaybackOptions) {
  const recordFrameView = useRecordFrameView();
  const isScreenFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [selectedIndex, setSelectedIndex] = useState(() => getStartFrameIndex(group));
  const [loadedFrameKey, setLoadedFrameKey] = useState<string | null>(null);
  const [isPausedByUser, setIsPaused] = useState<boolean>();
  // A screen reader needs more than five seconds for a frame, so each one starts paused.
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isPaused = isPausedByUser ?? isScreenReaderEnabled;
  const [isHeld, setIsHeld] = useState(false);
  const [isReplying, setIsReplying] = useState(false);
  const [restartCount, setRestartCount] = useState(0);

  const frames = listFrames(group);
  // A story can be deleted or expire while it is on screen.
  const frameIndex = Math.min(selectedIndex, frames.length - 1);
  const frame = frames[frameIndex];
  const frameKey = `${frame?.story.id}/${frame?.photoIndex}`;
  const isShown = isActive && loadedFrameKey === frameKey;

  const recordView = useEffectEvent(() => frame && recordFrameView(frame));
  useEffect(() => {
    if (isShown) recordView();
  }, [isShown, frameKey]);

  function showFrame(index: number) {
    setIsPaused(undefined);
    if (index >= frames.length) onNextKeeper();
    else if (index >= 0) setSelectedIndex(index);
    else if (onPreviousKeeper) onPreviousKeeper();
    else setRestartCount(restartCount + 1);
  }

  return {
    frame,
    frameKey,
    /** Changes whenever the five seconds start again. */
    timerKey: `${frameKey}/${isActive}/${restartCount}`,
    frameIndex,
    frameCount: frames.length,
    nextFrame: frames[frameIndex + 1],
    isPaused,
    isHeld,
    isReplying,
    isRunning: isShown && isScreenFocused && isInForeground && !isPaused && !isHeld && !isReplying,
    setIsPaused,
    setIsHeld,
    setIsReplying,
    handlePhotoLoad: () => setLoadedFrameKey(frameKey),
    showNextFrame: () => showFrame(frameIndex + 1),
    showPreviousFrame: () => showFrame(frameIndex - 1),
  };
}
