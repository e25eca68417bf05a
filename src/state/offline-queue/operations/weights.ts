import type { TFunction } from "i18next";

import { unwrapResponse } from "@/api/client";
import type { Schemas } from "@/api/types";
import { updateCachedWeights } from "@/state/collection/collection-cache";
import { upsertEntry } from "@/utils/weights/growth";

import type { OperationHandlers, OperationSummary, SendContext } from "../operation-handler";
import { getGeckoOrderingKey } from "./geckos";

/** `entry` is the whole entry as it reads after the operation. */
type WeightPayload = { geckoName: string; entry: Schemas["WeightEntry"] };

export type WeightPayloads = {
  createWeight: WeightPayload & { replaceExisting: boolean };
  updateWeight: WeightPayload & { changes: Schemas["WeightEntryChanges"] };
  deleteWeight: WeightPayload;
};

function getEntryDependencies({ entry }: WeightPayload) {
  return {
    orderingKey: getGeckoOrderingKey(entry.geckoId),
    requiredIds: [entry.geckoId, entry.id],
  };
}

function getEntryParams({ id, geckoId }: Schemas["WeightEntry"]) {
  return { path: { id: geckoId, entryId: id } };
}

function cacheEntry(context: SendContext, entry: Schemas["WeightEntry"]) {
  updateCachedWeights(context, entry.geckoId, (entries) => upsertEntry(entries, entry));
}

function summarizeSave(
  { geckoName, entry }: WeightPayload,
  { t, itemId }: { t: TFunction; itemId: string },
): OperationSummary {
  return {
    title: t("growth.operations.save", { name: geckoName, grams: entry.grams.toFixed(1) }),
    text: entry.note ?? undefined,
    draftHref: { pathname: "/geckos/[id]/weight", params: { id: entry.geckoId, draftId: itemId } },
  };
}

export const weightHandlers: OperationHandlers<WeightPayloads> = {
  createWeight: {
    getDependencies: ({ entry }) => ({
      orderingKey: getGeckoOrderingKey(entry.geckoId),
      createdId: entry.id,
      requiredIds: [entry.geckoId],
    }),
    async send({ entry: { geckoId, ...fields }, replaceExisting }, context) {
      const request = { params: { path: { id: geckoId } }, body: { ...fields, replaceExisting } };
      cacheEntry(context, await unwrapResponse(context.api.POST("/geckos/{id}/weights", request)));
    },
    summarize: summarizeSave,
  },

  updateWeight: {
    getDependencies: getEntryDependencies,
    async send({ entry, changes }, context) {
      const request = { params: getEntryParams(entry), body: changes };
      const response = context.api.PATCH("/geckos/{id}/weights/{entryId}", request);
      cacheEntry(context, await unwrapResponse(response));
    },
    summarize: summarizeSave,
  },

  deleteWeight: {
    getDependencies: getEntryDependencies,
    async send({ entry }, context) {
      const request = { params: getEntryParams(entry) };
      await unwrapResponse(context.api.DELETE("/geckos/{id}/weights/{entryId}", request));
      updateCachedWeights(context, entry.geckoId, (entries) =>
        entries.filter(({ id }) => id !== entry.id),
      );
    },
    summarize: ({ geckoName }, { t }) => ({
      title: t("growth.operations.delete", { name: geckoName }),
    }),
  },
};
