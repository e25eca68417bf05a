import type { Api } from "../../http/add-route.ts";

export function addLegalRoutes(api: Api): void {
  void api;
}
