import type { Api } from "../../http/add-route.ts";

export function addMessageRoutes(api: Api): void {
  void api;
}
