import type { Api } from "../../http/add-route.ts";

export function addFeedRoutes(api: Api): void {
  void api;
}
