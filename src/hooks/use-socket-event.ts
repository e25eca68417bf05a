import { useEffect, useEffectEvent } from "react";

import { subscribeToEvent, type ServerEvents } from "@/api/socket";

import { useUserSession } from "./session/use-user-session";

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => void,
): void {
  const { socket } = useUserSession();
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () => subscribeToEvent(socket, name, (payload) => handleEvent(payload)),
    [socket, name],
  );
}
