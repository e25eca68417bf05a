import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/ui/photo";
import { Pressable, type PressableProps } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { radii, screenPadding, spacing } from "@/constants/theme";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import { joinLabels } from "@/utils/join-labels";

import { DetailLine } from "./detail-line";
import type { CardGecko } from "./gecko-card-model";
import { SexIcon } from "./sex-icon";

type GeckoRowProps = Omit<PressableProps, "children"> & {
  gecko: Pick<CardGecko, "name" | "sex" | "coverPhoto"> &
    Partial<Pick<CardGecko, "idCode" | "morph" | "traits">>;
  /** Defaults to the morph and the ID code. */
  subtitle?: string;
  /** Must not be pressable when the row has `onPress`. */
  trailing?: ReactNode;
};

/** A photo, name and subtitle. Without `onPress` the row is static. */
export function GeckoRow({ gecko, subtitle, trailing, style, ...props }: GeckoRowProps) {
  const { t } = useTranslation();
  const { name, sex, idCode, morph = "", traits = [] } = gecko;
  const morphLabel = useCatalog().getMorphLabel({ morph, traits });
  const details = subtitle === undefined ? [morphLabel, idCode] : [subtitle];
  const content = (
    <>
      <Photo photo={gecko.coverPhoto} style={styles.photo} />
      <View style={styles.titles}>
        <View style={styles.nameRow}>
          <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <SexIcon sex={sex} />
        </View>
        <DetailLine variant="caption" parts={details} />
      </View>
      {trailing}
    </>
  );

  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Pressable
      feedback="highlight"
      aria-label={joinLabels([name, joinLabels(details), t(`geckos.sexes.${sex}`)], ", ")}
      {...props}
      style={[styles.row, style]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: screenPadding,
    paddingVertical: spacing.sm,
  },
  photo: { width: 52, height: 52, borderRadius: radii.medium },
  titles: { flex: 1, gap: 1 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  name: { flexShrink: 1 },
});
