import type { Api } from "../../http/add-route.ts";

export function addPairingRoutes(api: Api): void {
  void api;
}
