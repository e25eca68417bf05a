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
  const thumbnail = item.photo && <Photo photo={item.photo} style={styles.photo} />;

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
        {details.length > 0 && (
          <View style={styles.details}>
            {details.map((detail) => (
              <Text key={detail} variant="caption">
                {detail}
              </Text>
            ))}
          </View>
        )}
        <View style={styles.footer}>
          <Text
            variant="caption"
            color={item.isRead ? "textSecondary" : "accent"}
            style={styles.age}
          >
            {joinLabels([!item.isRead && t("activity.new"), age])}
          </Text>
          {isLargeText && thumbnail}
        </View>
      </View>
      {!isLargeText && thumbnail}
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
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    gap: spacing.md,
    minHeight: minTouchTarget,
  },
  lines: { flex: 1, justifyContent: "center", gap: 2 },
  details: {
    gap: 6,
    marginVertical: spacing.xs,
    paddingLeft: 10,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  age: { flex: 1 },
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
