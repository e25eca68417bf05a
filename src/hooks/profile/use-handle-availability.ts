import { useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { accountKeys } from "@/api/query-keys/account";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

import { isValidHandle } from "./profile-form-values";

type HandleAvailability =
  | { status: "unchecked" | "checking" | "available" }
  | { status: "taken"; suggestion: string | null };

/** Advisory: the save itself decides, so a failed check blocks nothing. */
export function useHandleAvailability(handle: string): HandleAvailability {
  const { api } = useUserSession();
  const user = useCurrentUser();
  const isCheckable = isValidHandle(handle) && !(user.hasCompletedSetup && handle === user.handle);
  const isSettled = useDebouncedValue(handle) === handle;
  const { data, isError, isPaused } = useQuery({
    queryKey: accountKeys.handleAvailability(handle),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/handles/{handle}", { params: { path: { handle } }, signal })),
    enabled: isCheckable && isSettled,
    gcTime: 0,
  });

  if (!isCheckable || isError || isPaused) return { status: "unchecked" };
  if (!data) return { status: "checking" };
  return data.isAvailable
    ? { status: "available" }
    : { status: "taken", suggestion: data.suggestion };
}
