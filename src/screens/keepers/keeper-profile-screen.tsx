import { router } from "expo-router";
import { Stack } from "expo-router/stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isNotFoundError } from "@/api/api-error";
import type { Schemas } from "@/api/types";
import { KeeperProfile } from "@/components/keepers/keeper-profile";
import { useSafetyActions } from "@/components/safety/use-safety-actions";
import { ActionSheet } from "@/components/ui/action-sheet";
import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { useProfile } from "@/hooks/keepers/use-profile";
import { useShareProfile } from "@/hooks/keepers/use-share-profile";
import { useTheme } from "@/hooks/use-theme";

const COVER_HEIGHT_BELOW_STATUS_BAR = 136;
/** The scroll offset at which the cover has passed under the navigation bar. */
const COVER_SCROLL_DISTANCE = 80;

function ProfileMenu({ profile }: { profile: Schemas["Profile"] }) {
  const { t } = useTranslation();
  const shareProfile = useShareProfile();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const safetyActions = useSafetyActions({
    targetType: "user",
    targetId: profile.id,
    owner: profile,
    onBlocked: () => (router.canGoBack() ? router.back() : router.replace("/")),
  });

  const renderButtons = () => (
    <HeaderButtons>
      <HeaderButton
        icon="share"
        label={t("keepers.profile.shareProfile")}
        onPress={() => shareProfile(profile)}
      />
      {safetyActions.length > 0 && (
        <HeaderButton icon="more" label={t("common.more")} onPress={() => setIsMenuOpen(true)} />
      )}
    </HeaderButtons>
  );

  return (
    <>
      <Stack.Screen options={{ headerRight: renderButtons }} />
      <ActionSheet
        title={`@${profile.handle}`}
        items={safetyActions}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

export function KeeperProfileScreen({ reference }: { reference: string }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { data, error } = useProfile(reference);
  const profile = isNotFoundError(error) ? undefined : data;
  const [isPastCover, setIsPastCover] = useState(false);

  return (
    <>
      <KeeperProfile
        reference={reference}
        header={profile && <ReadOnlyNotice />}
        coverHeight={top + COVER_HEIGHT_BELOW_STATUS_BAR}
        onScroll={({ nativeEvent }) =>
          setIsPastCover(nativeEvent.contentOffset.y > COVER_SCROLL_DISTANCE)
        }
      />
      <Stack.Screen
        options={{
          title: isPastCover ? profile?.displayName : "",
          headerTransparent: true,
          headerStyle: { backgroundColor: isPastCover ? colors.background : "transparent" },
        }}
      />
      {profile ? (
        <ProfileMenu profile={profile} />
      ) : (
        <Stack.Screen options={{ headerRight: undefined }} />
      )}
    </>
  );
}
