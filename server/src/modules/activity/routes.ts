import type { Api } from "../../http/add-route.ts";

export function addActivityRoutes(api: Api): void {
  void api;
}
