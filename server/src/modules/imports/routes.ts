import type { Api } from "../../http/add-route.ts";

export function addImportRoutes(api: Api): void {
  void api;
}
