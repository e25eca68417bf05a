import type { Api } from "../../http/add-route.ts";

export function addLineageRoutes(api: Api): void {
  void api;
}
