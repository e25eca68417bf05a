import type { Api } from "../../http/add-route.ts";

export function addPostRoutes(api: Api): void {
  void api;
}
