import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { FollowButton } from "@/components/keepers/follow-button";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Photo } from "@/components/ui/photo";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, radii, screenPadding, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles, useTheme } from "@/hooks/use-theme";
import { buildActivityRowModel } from "@/utils/activity/activity-row-model";
import { joinLabels } from "@/utils/join-labels";

type ActivityRowProps = { item: Schemas["ActivityItem"] };

function ActivitySource({ item: { actor, kind } }: ActivityRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (actor) {
    return (
      <Pressable
        aria-label={t("activity.openProfile", { handle: actor.handle })}
        onPress={() => router.push(`/keepers/${actor.id}`)}
      >
        <Avatar user={actor} size={minTouchTarget} />
      </Pressable>
    );
  }
  const isRestoration = kind === "contentRestored" || kind === "accountRestored";
  return (
    <View style={[styles.shield, isRestoration ? styles.restoration : styles.sanction]}>
      <Icon name="shield" size={22} color={isRestoration ? "accent" : "warning"} />
    </View>
  );
}

export function ActivityRow({ item }: ActivityRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { formatRelativeTime } = useFormatters();
  const { sentence, details, href } = buildActivityRowModel(item, t);
  const age = formatRelativeTime(item.createdAt);

  const content = (
    <>
      <View style={styles.lines}>
        <Text numberOfLines={isLargeText ? 8 : 3}>
          {sentence.map(({ text, isName }, index) => (
            <Text key={index} weight={isName ? "semibold" : undefined}>
              {text}
            </Text>
          ))}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="textSecondary">
            {detail}
          </Text>
        ))}
        <Text variant="caption" color={item.isRead ? "textSecondary" : "accent"}>
          {joinLabels([!item.isRead && t("activity.new"), age])}
        </Text>
      </View>
      {item.photo && <Photo photo={item.photo} style={styles.photo} />}
    </>
  );

  return (
    <View style={[styles.row, !item.isRead && styles.unread]}>
      <ActivitySource item={item} />
      <View style={styles.body}>
        {href ? (
          <Pressable style={styles.content} onPress={() => router.push(href)}>
            {content}
          </Pressable>
        ) : (
          <View accessible style={styles.content}>
            {content}
          </View>
        )}
        {item.kind === "follow" && item.actor && <FollowButton keeper={item.actor} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: screenPadding,
    paddingVertical: 10,
  },
  unread: { backgroundColor: colors.surfaceMuted },
  body: isLargeText
    ? { flex: 1, gap: spacing.sm }
    : { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  content: {
    flex: isLargeText ? undefined : 1,
    flexDirection: isLargeText ? "column" : "row",
    gap: isLargeText ? spacing.sm : spacing.md,
    minHeight: minTouchTarget,
  },
  lines: { flex: isLargeText ? undefined : 1, justifyContent: "center", gap: 2 },
  photo: { width: minTouchTarget, height: minTouchTarget, borderRadius: radii.small },
  shield: {
    alignItems: "center",
    justifyContent: "center",
    width: minTouchTarget,
    height: minTouchTarget,
    borderRadius: radii.pill,
  },
  sanction: { backgroundColor: colors.warningSurface },
  restoration: { backgroundColor: colors.accentSurface },
}));
