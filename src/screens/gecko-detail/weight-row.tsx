import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { CardRow } from "@/components/ui/card";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles } from "@/hooks/use-theme";
import type { OwnWeightEntry } from "@/state/collection/own-gecko";
import type { GrowthPoint, WeightChange } from "@/utils/weights/growth";

function ChangeLabel({
  change: { changeGrams, dropPercent },
  text,
}: {
  change: WeightChange;
  text: string;
}) {
  if (dropPercent !== null) {
    return <Badge tone="danger" icon="trendDown" label={text} />;
  }
  return (
    <Text variant="caption" color={changeGrams > 0 ? "accent" : "textSecondary"}>
      {text}
    </Text>
  );
}

type WeightRowProps = {
  entry: GrowthPoint<OwnWeightEntry>;
  canEdit: boolean;
  isFirst: boolean;
  isLast: boolean;
};

export function WeightRow({ entry, canEdit, isFirst, isLast }: WeightRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatGrams, formatSignedGrams, formatPercent } = useFormatters();
  const { change } = entry;
  const changeText = change?.dropPercent
    ? formatPercent(-change.dropPercent / 100, 0)
    : change && formatSignedGrams(change.changeGrams);
  const isFailed = entry.syncStatus === "failed";
  const syncLabel = entry.syncStatus && t(isFailed ? "common.notSent" : "common.pending");
  const spokenParts = [
    formatDate(entry.date),
    syncLabel,
    entry.note,
    changeText,
    formatGrams(entry.grams),
    change?.dropPercent && t("growth.dropFlag"),
  ];
  const content = (
    <>
      <View style={styles.titles}>
        <View style={styles.inline}>
          <Text>{formatDate(entry.date)}</Text>
          {syncLabel && (
            <Badge
              tone={isFailed ? "danger" : "warning"}
              icon={isFailed ? "error" : "clock"}
              label={syncLabel}
            />
          )}
        </View>
        {entry.note ? (
          <Text variant="caption" color="textSecondary">
            {entry.note}
          </Text>
        ) : null}
      </View>
      <View style={styles.inline}>
        {change && changeText ? <ChangeLabel change={change} text={changeText} /> : null}
        <Text variant="numeric">{formatGrams(entry.grams)}</Text>
      </View>
    </>
  );

  if (!canEdit) {
    return (
      <CardRow accessible isFirst={isFirst} isLast={isLast} style={styles.row}>
        {content}
      </CardRow>
    );
  }
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Pressable
        feedback="highlight"
        aria-label={spokenParts.filter(Boolean).join(", ")}
        accessibilityHint={t("growth.edit")}
        style={styles.row}
        onPress={() => router.push(`/geckos/${entry.geckoId}/weight?entryId=${entry.id}`)}
      >
        {content}
      </Pressable>
    </CardRow>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? "column" : "row",
    alignItems: isLargeText ? "flex-start" : "center",
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  titles: isLargeText ? {} : { flex: 1 },
  inline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
}));
