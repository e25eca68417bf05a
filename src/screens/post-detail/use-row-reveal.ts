import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";

/** Scrolls a list to a row once, as soon as that row exists and the list has been laid out. */
export function useRowReveal<Row extends { key: string }>(
  rows: readonly Row[],
  initialKey?: string,
) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [request, setRequest] = useState<{ key?: string }>({});
  const handledRequestRef = useRef<typeof request>(undefined);
  const index = rows.findIndex(({ key }) => key === (request.key ?? initialKey));

  useEffect(() => {
    if (!isLoaded || index < 0 || handledRequestRef.current === request) return;
    handledRequestRef.current = request;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [index, isLoaded, request]);

  return {
    listRef,
    onLoad: () => setIsLoaded(true),
    revealRow: (key: string) => setRequest({ key }),
  };
}
