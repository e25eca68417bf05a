import type { Api } from "../../http/add-route.ts";

export function addLinkRoutes(api: Api): void {
  void api;
}
