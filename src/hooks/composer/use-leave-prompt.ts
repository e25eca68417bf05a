import { usePreventRemove } from "expo-router";
import { useRef, useState } from "react";

/** Holds Back, Close and the dismiss swipe while `shouldAsk`, until the user has answered. */
export function useLeavePrompt(shouldAsk: boolean) {
  const [state, setState] = useState<"idle" | "asking" | "leaving">("idle");
  const repeatNavigationRef = useRef<() => void>(undefined);

  const disablePrevention = usePreventRemove(shouldAsk && state !== "leaving", ({ repeat }) => {
    repeatNavigationRef.current = repeat;
    setState("asking");
  });

  function allowLeaving() {
    setState("leaving");
    disablePrevention();
  }

  function continueLeaving() {
    allowLeaving();
    repeatNavigationRef.current?.();
  }

  return {
    isAsking: state === "asking",
    closePrompt: () => setState("idle"),
    allowLeaving,
    continueLeaving,
  };
}
