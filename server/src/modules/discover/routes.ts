import type { Api } from "../../http/add-route.ts";

export function addDiscoverRoutes(api: Api): void {
  void api;
}
