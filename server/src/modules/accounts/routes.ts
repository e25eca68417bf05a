import type { Api } from "../../http/add-route.ts";

export function addAccountRoutes(api: Api): void {
  void api;
}
