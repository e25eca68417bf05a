import { act } from "@testing-library/react-native";

import { renderHookWithProviders } from "@/testing/render-with-providers";

import { useSocketReconnect } from "../use-socket-reconnect";

async function renderBeforeFirstConnection() {
  const handler = jest.fn();
  const { socket, session } = await renderHookWithProviders(() => useSocketReconnect(handler));
  socket.connected = false;
  return { handler, socket, queryClient: session.queryClient };
}

it("catches up when a response came before the socket connected", async () => {
  const { handler, socket, queryClient } = await renderBeforeFirstConnection();
  await act(() => queryClient.fetchQuery({ queryKey: ["list"], queryFn: async () => [] }));

  await act(() => socket.connect());

  expect(handler).toHaveBeenCalledTimes(1);
});

it("does not catch up when the socket connects before any response", async () => {
  const { handler, socket } = await renderBeforeFirstConnection();

  await act(() => socket.connect());

  expect(handler).not.toHaveBeenCalled();
});
