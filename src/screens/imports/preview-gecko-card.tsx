import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { SexIcon } from "@/components/geckos/sex-icon";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles } from "@/hooks/use-theme";

const ACTION_TONES = { create: "accent", update: "highlight", unchanged: "neutral" } as const;

type ImportGecko = Schemas["ImportGecko"];

/** The fields that have a value, worded for the card. */
function useDetails(gecko: ImportGecko) {
  const { t } = useTranslation();
  const { getTraitName } = useCatalog();
  const { formatDate, formatGrams } = useFormatters();
  const { hatchDate, weight } = gecko;

  function describeParent(parent: ImportGecko["sire"]) {
    if (!parent) return null;
    if (parent.name === "") return t("imports.preview.hiddenParent");
    return `${parent.name} · ${parent.idCode ?? t("imports.preview.externalParent")}`;
  }

  const details = [
    { field: "morph", value: getTraitName(gecko.morph) },
    { field: "traits", value: gecko.traits.map(getTraitName).join(", ") },
    {
      field: "hatchDate",
      value:
        hatchDate &&
        (gecko.hatchApprox
          ? t("imports.preview.approximateDate", { date: formatDate(hatchDate) })
          : formatDate(hatchDate)),
    },
    { field: "sire", value: describeParent(gecko.sire) },
    { field: "dam", value: describeParent(gecko.dam) },
    {
      field: "weight",
      value:
        weight && formatGrams(weight.grams) + (weight.date ? ` · ${formatDate(weight.date)}` : ""),
    },
    { field: "status", value: gecko.status !== "active" && t(`geckos.statuses.${gecko.status}`) },
    { field: "notes", value: gecko.notes },
  ] as const;
  return details.filter(({ value }) => value);
}

/** A gecko as it will be saved. */
export function PreviewGeckoCard({ gecko }: { gecko: ImportGecko }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const details = useDetails(gecko);
  const changedFields = gecko.changedFields.map((field) => t(`imports.fields.${field}`)).join(", ");

  return (
    <Card accessible>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <View style={styles.nameRow}>
            <Text variant="cardTitle" style={styles.name}>
              {gecko.name}
            </Text>
            <SexIcon sex={gecko.sex} />
          </View>
          <Text variant="caption" color="textSecondary">
            {[
              gecko.idCode,
              t(`geckos.sexes.${gecko.sex}`),
              t("imports.row", { row: gecko.rowNumber }),
            ].join(" · ")}
          </Text>
        </View>
        <Badge
          tone={ACTION_TONES[gecko.action]}
          label={t(`imports.preview.actions.${gecko.action}`)}
        />
      </View>
      {changedFields !== "" && (
        <Text variant="caption" weight="semibold" color="highlightText">
          {t("imports.preview.changes", { fields: changedFields })}
        </Text>
      )}
      {details.length > 0 && (
        <View style={styles.details}>
          {details.map(({ field, value }) => (
            <View key={field} style={styles.detail}>
              <Text variant="caption" color="textSecondary" style={styles.label}>
                {t(`imports.fields.${field}`)}
              </Text>
              <Text variant="caption" numberOfLines={4} style={styles.value}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  heading: {
    flexDirection: isLargeText ? "column" : "row",
    alignItems: "flex-start",
    gap: spacing.sm,
  },
  titles: isLargeText ? { alignSelf: "stretch" } : { flex: 1 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  name: { flexShrink: 1 },
  details: { gap: 3, paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  detail: isLargeText ? {} : { flexDirection: "row", gap: spacing.sm },
  label: isLargeText ? {} : { width: 80 },
  value: isLargeText ? {} : { flex: 1 },
}));
