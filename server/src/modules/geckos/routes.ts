import type { Api } from "../../http/add-route.ts";

export function addGeckoRoutes(api: Api): void {
  void api;
}
