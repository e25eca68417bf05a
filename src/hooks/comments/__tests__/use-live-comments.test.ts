import { useQuery } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";

import { postKeys } from "@/api/query-keys/posts";
import { renderHookWithProviders } from "@/testing/render-with-providers";

import { useLiveComments } from "../use-live-comments";

it("a reconnect restarts the post's request that began while the socket was closed", async () => {
  const queryFn = jest.fn().mockResolvedValue("current");
  queryFn.mockReturnValueOnce(new Promise(() => undefined));
  const { result, socket } = await renderHookWithProviders(() => {
    useLiveComments("post");
    const { data, refetch } = useQuery({
      queryKey: postKeys.detail("post"),
      queryFn,
      initialData: "cached",
    });
    return { data, refetch };
  });
  await act(() => socket.close());
  await act(() => void result.current.refetch());

  await act(() => socket.connect());

  await waitFor(() => expect(result.current.data).toBe("current"));
});
