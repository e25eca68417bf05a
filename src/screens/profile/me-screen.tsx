import { router } from "expo-router";
import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { KeeperProfile } from "@/components/keepers/keeper-profile";
import { OutboxRow } from "@/components/outbox-row";
import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { ListSection } from "@/components/ui/section";
import { useModerationQueue } from "@/hooks/moderation/use-moderation-lists";
import { useUnsentItemCount } from "@/hooks/offline-queue/use-queue-items";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useUserSession } from "@/hooks/session/use-user-session";

function MeHeaderButtons() {
  const { t } = useTranslation();
  return (
    <HeaderButtons>
      <HeaderButton
        icon="bookmark"
        label={t("settings.saved")}
        onPress={() => router.push("/saved")}
      />
      <HeaderButton
        icon="settings"
        label={t("settings.title")}
        onPress={() => router.push("/settings")}
      />
    </HeaderButtons>
  );
}

function ModerationRow() {
  const { t } = useTranslation();
  const count = useModerationQueue().firstPage?.openCount;
  return (
    <ListRow
      icon="shield"
      title={t("settings.moderation")}
      value={count ? t("moderation.openCount", { count }) : null}
      onPress={() => router.push("/moderation")}
    />
  );
}

function AccountStatus() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hasUnsentItems = useUnsentItemCount() > 0;
  const canModerate = user.role === "moderator" && user.status === "active";

  return (
    <>
      <ReadOnlyNotice />
      {user.hidden && <Notice tone="warning" icon="eyeOff" message={t("settings.profileHidden")} />}
      {(canModerate || hasUnsentItems) && (
        <ListSection>
          {canModerate && <ModerationRow />}
          {hasUnsentItems && <OutboxRow />}
        </ListSection>
      )}
    </>
  );
}

export function MeScreen() {
  const { userId } = useUserSession();
  return (
    <>
      <KeeperProfile reference={userId} header={<AccountStatus />} />
      <Stack.Screen options={{ headerRight: () => <MeHeaderButtons /> }} />
    </>
  );
}
