import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PhotoSource } from "@/api/photo-source";
import type { Schemas } from "@/api/types";
import { RichText } from "@/components/posts/rich-text";
import { ModerationBadge } from "@/components/safety/moderation-badge";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Button, ButtonRow } from "@/components/ui/button";
import { PhotoViewer } from "@/components/ui/photo-viewer";
import { Pressable } from "@/components/ui/pressable";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { radii, screenPadding, spacing } from "@/constants/theme";
import { useShareProfile } from "@/hooks/keepers/use-share-profile";
import { toAvatarSource } from "@/hooks/profile/profile-form-values";
import { usePendingProfileEdit } from "@/hooks/profile/use-pending-profile-edit";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles } from "@/hooks/use-theme";
import { usePlatformServices } from "@/platform/platform-context";
import { joinLabels } from "@/utils/join-labels";

import { FollowButton } from "./follow-button";
import { ProfileCounts } from "./profile-counts";
import { ProfileCover } from "./profile-cover";

const AVATAR_SIZE = 84;
const AVATAR_BORDER_WIDTH = 4;

type Profile = Schemas["Profile"];

function ProfileActions({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const shareProfile = useShareProfile();

  if (profile.id === useUserSession().userId) {
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("keepers.profile.editProfile")}
          isDisabled={isReadOnly}
          onPress={() => router.push("/edit-profile")}
        />
        <Button
          variant="secondary"
          label={t("keepers.profile.shareProfile")}
          onPress={() => shareProfile(profile)}
        />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <FollowButton keeper={profile} size="medium" />
      <Button
        variant="secondary"
        label={t("keepers.message")}
        onPress={() => router.push(`/chat/${profile.id}`)}
      />
    </ButtonRow>
  );
}

type ProfileAvatarProps = { displayName: string; photo: PhotoSource | null };

function ProfileAvatar({ displayName, photo }: ProfileAvatarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const avatar = <Avatar user={{ displayName, avatar: photo }} size={AVATAR_SIZE} />;
  if (!photo) return <View style={styles.avatar}>{avatar}</View>;

  return (
    <>
      <Pressable
        feedback="subtle"
        aria-label={t("keepers.profile.viewAvatar")}
        style={styles.avatar}
        onPress={() => setIsViewerOpen(true)}
      >
        {avatar}
      </Pressable>
      {isViewerOpen && <PhotoViewer photos={[photo]} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

/** With `coverHeight` the cover reaches the screen's edges; without it, it is an inset card. */
type CoverProps = { coverHeight?: number };

type ProfileHeaderProps = CoverProps & { profile: Profile; onShowGeckos: () => void };

export function ProfileHeader({ profile, coverHeight, onShowGeckos }: ProfileHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCountry } = useFormatters();
  const { getFileUri } = usePlatformServices().photoFiles;
  const currentUser = useCurrentUser();
  const isOwnProfile = profile.id === currentUser.id;
  const pendingEdit = usePendingProfileEdit();
  const { displayName, handle, country, bio, avatar } = {
    ...profile,
    ...(isOwnProfile && pendingEdit),
  };

  return (
    <View>
      <ProfileCover
        photo={profile.coverPhoto}
        isUnderStatusBar={coverHeight !== undefined}
        style={coverHeight ? { height: coverHeight } : styles.insetCover}
      />
      <View style={styles.body}>
        <View style={!coverHeight && styles.insetAvatar}>
          <ProfileAvatar displayName={displayName} photo={toAvatarSource(avatar, getFileUri)} />
        </View>
        <Text role="heading" variant="title">
          {displayName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinLabels([
            `@${handle}`,
            country && formatCountry(country),
            profile.followsViewer && t("keepers.followsYou"),
          ])}
        </Text>
        {isOwnProfile && <ModerationBadge state={currentUser} style={styles.badge} />}
        {isOwnProfile && pendingEdit && (
          <Badge
            tone="neutral"
            icon="clock"
            label={t("keepers.profile.unsentChanges")}
            style={styles.badge}
          />
        )}
        {bio !== "" && <RichText text={bio} style={styles.bio} />}
        <ProfileCounts profile={profile} onShowGeckos={onShowGeckos} />
        <ProfileActions profile={profile} />
      </View>
    </View>
  );
}

export function ProfileHeaderSkeleton({ coverHeight }: CoverProps) {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <Skeleton radius={0} style={coverHeight ? { height: coverHeight } : styles.insetCover} />
      <View style={[styles.body, styles.skeletonBody]}>
        <View style={[styles.avatar, !coverHeight && styles.insetAvatar]}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
        </View>
        <Skeleton width="55%" height={20} />
        <Skeleton width="40%" />
        <Skeleton width="90%" />
        <Skeleton height={44} radius={radii.pill} />
      </View>
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  insetCover: {
    height: 156,
    marginHorizontal: screenPadding,
    borderRadius: radii.card,
  },
  body: { paddingHorizontal: screenPadding },
  skeletonBody: { gap: spacing.md },
  avatar: {
    alignSelf: "flex-start",
    marginTop: -(AVATAR_SIZE / 2 + AVATAR_BORDER_WIDTH),
    marginBottom: spacing.xs,
    padding: AVATAR_BORDER_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  insetAvatar: { marginLeft: radii.card },
  badge: { alignSelf: "flex-start", marginTop: 6 },
  bio: { marginTop: 6 },
}));
