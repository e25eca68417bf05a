import type { Api } from "../../http/add-route.ts";

export function addSharingRoutes(api: Api): void {
  void api;
}
