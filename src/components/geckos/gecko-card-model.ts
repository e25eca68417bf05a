import type { TFunction } from "i18next";

import type { PhotoSource } from "@/api/photo-source";
import type { Schemas } from "@/api/types";
import type { IconName } from "@/components/ui/icon";
import type { SyncStatus } from "@/state/collection/own-gecko";
import type { Formatters } from "@/utils/formatters";
import { joinLabels } from "@/utils/join-labels";

/** A `GeckoSummary`, or an own gecko whose cover may still be a local file. */
export type CardGecko = Omit<Schemas["GeckoSummary"], "owner" | "coverPhoto"> & {
  coverPhoto: PhotoSource | null;
  syncStatus?: SyncStatus;
};

type CardBadge = { label: string; icon?: IconName };

type CardContext = { t: TFunction; formatters: Formatters; morphLabel: string; caption?: string };

function listBadges(gecko: CardGecko, { t, formatters }: CardContext): CardBadge[] {
  const badges: CardBadge[] = [];
  const dropPercent = gecko.latestWeight?.dropPercent;
  if (gecko.syncStatus === "failed") badges.push({ label: t("common.notSent"), icon: "error" });
  if (gecko.syncStatus === "pending") badges.push({ label: t("common.pending"), icon: "clock" });
  if (dropPercent) {
    badges.push({ label: formatters.formatPercent(-dropPercent / 100, 0), icon: "trendDown" });
  }
  if (gecko.status !== "active") badges.push({ label: t(`geckos.statuses.${gecko.status}`) });
  if (gecko.visibility === "private") badges.push({ label: t("geckos.private"), icon: "lock" });
  return badges;
}

/** Returns a card's second line, its badges by importance, and its one spoken label. */
export function createGeckoCardModel(gecko: CardGecko, context: CardContext) {
  const { t, formatters, morphLabel, caption } = context;
  const weight = gecko.latestWeight && formatters.formatGrams(gecko.latestWeight.grams);
  const morph = morphLabel || gecko.idCode;
  const suffix = caption ?? weight;
  // No-break spaces move the suffix to the next line as a whole.
  const details = joinLabels([morph, suffix?.replaceAll(" ", "\u00a0")], "\u00a0· ");
  const badges = listBadges(gecko, context);
  // The visible text comes first and in order, so that voice control can match it.
  const spokenLabel = joinLabels(
    [
      gecko.name,
      morph,
      suffix,
      ...badges.map(({ label }) => label),
      t(`geckos.sexes.${gecko.sex}`),
      Boolean(gecko.latestWeight?.dropPercent) && t("growth.dropFlag"),
      gecko.hasVerifiedBloodline && t("geckos.verifiedBloodline"),
    ],
    ", ",
  );
  return { details, badges, spokenLabel };
}
