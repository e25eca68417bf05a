import { unwrapResponse } from "@/api/client";
import type { Schemas } from "@/api/types";
import { applyUserVisibility } from "@/state/cache-eviction";

import type { OperationHandlers } from "../operation-handler";

export type UserReference = Pick<Schemas["UserSummary"], "id" | "handle">;

export type SafetyPayloads = {
  createReport: { report: Schemas["NewReport"]; owner: UserReference };
  blockUser: UserReference;
};

export const safetyHandlers: OperationHandlers<SafetyPayloads> = {
  createReport: {
    getDependencies: ({ report }) => ({ orderingKey: report.id, createdId: report.id }),
    async send({ report }, { api }) {
      await unwrapResponse(api.POST("/reports", { body: report }));
    },
    summarize: ({ report, owner }, { t }) => ({
      title: t("safety.report.outboxTitle", { handle: owner.handle }),
      text: report.detail,
    }),
  },

  blockUser: {
    getDependencies: ({ id }) => ({ orderingKey: `block:${id}` }),
    async send({ id }, { api, queryClient }) {
      await unwrapResponse(api.PUT("/users/{id}/block", { params: { path: { id } } }));
      applyUserVisibility(queryClient, id, false);
    },
    summarize: ({ handle }, { t }) => ({ title: t("safety.block.action", { handle }) }),
  },
};
