import type { Api } from "../../http/add-route.ts";

export function addSafetyRoutes(api: Api): void {
  void api;
}
