import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";

/** The row's position in the viewport, from 0 at the top to 1 at the bottom. */
const VIEW_POSITION = 0.3;

/** Scrolls a list to a row once, as soon as that row exists and the list has been laid out. */
export function useRowReveal<Row extends { key: string }>(
  rows: readonly Row[],
  initialKey?: string,
) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [request, setRequest] = useState<{ key?: string }>({});
  const handledRequestRef = useRef<typeof request>(undefined);
  const deferredKeyRef = useRef<string>(undefined);
  const index = rows.findIndex(({ key }) => key === (request.key ?? initialKey));

  useEffect(() => {
    if (!isLoaded || index < 0 || handledRequestRef.current === request) return;
    handledRequestRef.current = request;
    void listRef.current?.scrollToIndex({ index, viewPosition: VIEW_POSITION, animated: true });
  }, [index, isLoaded, request]);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (deferredKeyRef.current) setRequest({ key: deferredKeyRef.current });
      deferredKeyRef.current = undefined;
    });
    return () => subscription.remove();
  }, []);

  /** Waits for an opening keyboard, which shrinks the list. */
  function revealRowAboveKeyboard(key: string) {
    if (Keyboard.isVisible()) setRequest({ key });
    else deferredKeyRef.current = key;
  }

  return {
    listRef,
    onLoad: () => setIsLoaded(true),
    revealRow: (key: string) => setRequest({ key }),
    revealRowAboveKeyboard,
  };
}
