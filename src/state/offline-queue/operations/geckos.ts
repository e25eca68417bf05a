import { unwrapResponse } from "@/api/client";
import { cacheSavedGecko, writeGeckos } from "@/state/collection/collection-cache";
import type { GeckoFields } from "@/state/collection/own-gecko";

import type { OperationHandlers, SendContext } from "../operation-handler";

export type GeckoPayloads = {
  createGecko: { geckoId: string; fields: GeckoFields; isIdCodeGenerated: boolean };
  updateGecko: { geckoId: string; name: string; changes: Partial<GeckoFields> };
  deleteGecko: { geckoId: string; name: string };
};

export function getGeckoOrderingKey(geckoId: string): string {
  return `gecko:${geckoId}`;
}

function listLocalPhotos({ photos = [] }: Partial<GeckoFields>) {
  return photos.flatMap((photo) => ("local" in photo ? [photo.local] : []));
}

function toRequestBody<Fields extends Partial<GeckoFields>>(
  { photos, ...fields }: Fields,
  { getPhotoKey }: SendContext,
) {
  const photoKeys = photos?.map((photo) =>
    "local" in photo ? getPhotoKey(photo.local) : photo.remote.key,
  );
  return { ...fields, photoKeys };
}

export const geckoHandlers: OperationHandlers<GeckoPayloads> = {
  createGecko: {
    getDependencies: ({ geckoId, fields }) => ({
      orderingKey: getGeckoOrderingKey(geckoId),
      createdId: geckoId,
      requiredIds: [fields.sireId, fields.damId],
    }),
    getPhotos: ({ fields }) => listLocalPhotos(fields),
    async send({ geckoId, fields, isIdCodeGenerated }, context) {
      const body = { ...toRequestBody(fields, context), id: geckoId, isIdCodeGenerated };
      cacheSavedGecko(context, await unwrapResponse(context.api.POST("/geckos", { body })));
    },
    summarize: ({ fields }, { t, itemId }) => ({
      title: t("geckos.operations.create", { name: fields.name }),
      text: fields.notes,
      draftHref: { pathname: "/gecko-editor", params: { draftId: itemId } },
    }),
  },

  updateGecko: {
    getDependencies: ({ geckoId, changes }) => ({
      orderingKey: getGeckoOrderingKey(geckoId),
      requiredIds: [geckoId, changes.sireId, changes.damId],
    }),
    getPhotos: ({ changes }) => listLocalPhotos(changes),
    async send({ geckoId, changes }, context) {
      const request = { params: { path: { id: geckoId } }, body: toRequestBody(changes, context) };
      cacheSavedGecko(context, await unwrapResponse(context.api.PATCH("/geckos/{id}", request)));
    },
    summarize: ({ geckoId, name, changes }, { t, itemId }) => ({
      title: t("geckos.operations.update", { name }),
      text: changes.notes,
      draftHref: { pathname: "/gecko-editor", params: { id: geckoId, draftId: itemId } },
    }),
  },

  deleteGecko: {
    getDependencies: ({ geckoId }) => ({
      orderingKey: getGeckoOrderingKey(geckoId),
      requiredIds: [geckoId],
    }),
    async send({ geckoId }, context) {
      await unwrapResponse(
        context.api.DELETE("/geckos/{id}", { params: { path: { id: geckoId } } }),
      );
      writeGeckos(context, [], [geckoId]);
    },
    summarize: ({ name }, { t }) => ({ title: t("geckos.operations.delete", { name }) }),
  },
};
