import { act, waitFor } from "@testing-library/react-native";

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

it("does not catch up when the socket connects before any request", async () => {
  const { handler, socket } = await renderBeforeFirstConnection();

  await act(() => socket.connect());

  expect(handler).not.toHaveBeenCalled();
});

it("catches up when a reload is in flight as the socket connects", async () => {
  const { handler, socket, queryClient } = await renderBeforeFirstConnection();
  queryClient.setQueryData(["list"], []);
  void queryClient.prefetchQuery({ queryKey: ["list"], queryFn: async () => [], staleTime: 0 });

  socket.connect();

  expect(handler).toHaveBeenCalledTimes(1);
});

it("catches up only after the response when a first load is in flight", async () => {
  const { handler, socket, queryClient } = await renderBeforeFirstConnection();
  const response = Promise.withResolvers();
  void queryClient.prefetchQuery({ queryKey: ["list"], queryFn: () => response.promise });
  await act(() => socket.connect());
  expect(handler).not.toHaveBeenCalled();

  response.resolve([]);

  await waitFor(() => expect(handler).toHaveBeenCalledTimes(1));
});
