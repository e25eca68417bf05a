import type { Api } from "../../http/add-route.ts";

export function addWeightRoutes(api: Api): void {
  void api;
}
