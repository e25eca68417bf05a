import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { Schemas } from "@/api/types";
import { SexIcon } from "@/components/geckos/sex-icon";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Photo } from "@/components/ui/photo";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { useDiscoverLabels } from "@/hooks/discover/use-discover-labels";
import { usePairingTextContext } from "@/hooks/pairing/use-pairing-text-context";
import { useUserSession } from "@/hooks/session/use-user-session";
import { createStyles, useTheme } from "@/hooks/use-theme";
import { joinLabels } from "@/utils/join-labels";
import { describeReason } from "@/utils/pairing/pairing-text";

const RING_SIZE = 54;
const RING_WIDTH = 5;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** The score of a coefficient at the start of Caution. */
const MAX_LOW_SCORE = 75;

function ScoreRing({ score }: { score: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const center = RING_SIZE / 2;
  const circle = { cx: center, cy: center, r: RING_RADIUS, fill: "none", strokeWidth: RING_WIDTH };

  return (
    <View role="img" aria-label={t("pairing.matches.score", { score })} style={styles.ring}>
      <View style={styles.ringDrawing}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          <Circle
            {...circle}
            stroke={score > MAX_LOW_SCORE ? colors.accent : colors.warning}
            strokeDasharray={`${(RING_LENGTH * score) / 100} ${RING_LENGTH}`}
          />
        </Svg>
      </View>
      <Text variant="numeric" allowFontScaling={false} style={styles.score}>
        {score}
      </Text>
    </View>
  );
}

type SuggestionCardProps = { suggestion: Schemas["PairingSuggestion"]; rank: number };

export function SuggestionCard({ suggestion, rank }: SuggestionCardProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const context = usePairingTextContext();
  const { t, labels } = context;
  const { getLocationLabel } = useDiscoverLabels();
  const { userId } = useUserSession();
  const { gecko, maleId, femaleId, distanceKm } = suggestion;
  const { id: ownerId, handle, country } = gecko.owner;

  const score = Math.round(suggestion.score);
  const morph = labels.getMorphLabel(gecko);
  const origin =
    ownerId === userId
      ? t("pairing.matches.yours")
      : joinLabels([`@${handle}`, getLocationLabel(distanceKm, country)]);
  const reasons = suggestion.reasons.map((reason) => describeReason(context, reason));
  const titles = (
    <View style={styles.titles}>
      <View style={styles.nameRow}>
        <Text variant="cardTitle" numberOfLines={2} style={styles.shrinking}>
          {gecko.name}
        </Text>
        <SexIcon sex={gecko.sex} />
      </View>
      <Text variant="caption" color="textSecondary">
        {joinLabels([morph, origin], "\n")}
      </Text>
    </View>
  );

  return (
    <Pressable
      feedback="subtle"
      onPress={() => router.push({ pathname: "/pairing", params: { maleId, femaleId } })}
    >
      <Card>
        <View style={styles.header}>
          <Photo photo={gecko.coverPhoto} style={styles.photo}>
            <Badge tone="overlay" label={String(rank)} style={styles.rank} />
          </Photo>
          {!isLargeText && titles}
          <ScoreRing score={score} />
        </View>
        {isLargeText && titles}
        <View style={styles.reasons}>
          {reasons.map(({ text, isWarning }) => (
            <View key={text} style={styles.reason}>
              <Icon
                name={isWarning ? "warning" : "check"}
                size={18}
                color={isWarning ? "warning" : "accent"}
              />
              <Text variant="label" weight="regular" style={styles.shrinking}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Pressable>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
  },
  photo: { width: 64, height: 64, borderRadius: radii.medium },
  rank: { margin: 3 },
  titles: isLargeText ? {} : { flex: 1 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  shrinking: { flexShrink: 1 },
  ring: { alignItems: "center", justifyContent: "center", width: RING_SIZE, height: RING_SIZE },
  ringDrawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  score: { fontSize: 15, lineHeight: 20 },
  reasons: { gap: 6, marginTop: 2 },
  reason: { flexDirection: "row", gap: spacing.sm },
}));
