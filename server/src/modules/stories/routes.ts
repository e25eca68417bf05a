import type { Api } from "../../http/add-route.ts";

export function addStoryRoutes(api: Api): void {
  void api;
}
