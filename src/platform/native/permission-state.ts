import type { PermissionState } from "../platform-services";

type PermissionResponse = { granted: boolean; canAskAgain: boolean; status: string };

export function toPermissionState(response: PermissionResponse): PermissionState {
  if (response.granted) return "granted";
  if (response.status === "undetermined") return "undetermined";
  return response.canAskAgain ? "denied" : "blocked";
}
