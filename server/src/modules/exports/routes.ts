import type { Api } from "../../http/add-route.ts";

export function addExportRoutes(api: Api): void {
  void api;
}
