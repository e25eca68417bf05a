import type { Api } from "../../http/add-route.ts";

export function addModerationRoutes(api: Api): void {
  void api;
}
