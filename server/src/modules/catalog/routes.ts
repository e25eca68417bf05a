import type { Api } from "../../http/add-route.ts";

export function addCatalogRoutes(api: Api): void {
  void api;
}
