import type { Api } from "../../http/add-route.ts";

export function addCommentRoutes(api: Api): void {
  void api;
}
