import type { Api } from "../../http/add-route.ts";

export function addTransferRoutes(api: Api): void {
  void api;
}
