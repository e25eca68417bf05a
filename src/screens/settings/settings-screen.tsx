import { router } from "expo-router";
import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { LegalPageRow } from "@/components/legal-page-row";
import { OutboxRow } from "@/components/outbox-row";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { ScrollScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { useSignOut } from "@/hooks/auth/use-sign-out";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useLocale } from "@/hooks/use-locale";
import { languageNames } from "@/i18n/languages";
import { useDisplayPreferences } from "@/state/display-preferences";

function AccountSection() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isReadOnly = useIsReadOnly();

  return (
    <ListSection>
      <ListRow
        leading={<Avatar user={user} size={48} />}
        title={user.displayName}
        subtitle={isReadOnly ? `@${user.handle}` : t("profileForm.editTitle")}
        onPress={isReadOnly ? undefined : () => router.push("/edit-profile")}
      />
      <ListRow icon="bookmark" title={t("settings.saved")} onPress={() => router.push("/saved")} />
      <OutboxRow />
      <ListRow
        icon="block"
        title={t("settings.blocked")}
        onPress={() => router.push("/settings/blocked")}
      />
    </ListSection>
  );
}

function PreferencesSection() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const appearance = useDisplayPreferences((preferences) => preferences.appearance);

  return (
    <ListSection title={t("settings.sections.preferences")}>
      <ListRow
        icon="bell"
        title={t("notifications.title")}
        onPress={() => router.push("/settings/notifications")}
      />
      <ListRow
        icon="appearance"
        title={t("settings.appearance.title")}
        placeholder={t(`settings.appearance.${appearance}`)}
        onPress={() => router.push("/settings/appearance")}
      />
      <ListRow
        icon="language"
        title={t("settings.language.title")}
        placeholder={languageNames[language]}
        onPress={() => router.push("/settings/language")}
      />
    </ListSection>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { confirmSignOut } = useSignOut();

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t("settings.title") }} />
      <ReadOnlyNotice />
      <AccountSection />
      <PreferencesSection />
      <ListSection title={t("settings.sections.data")}>
        {!isReadOnly && (
          <ListRow
            icon="upload"
            title={t("settings.import")}
            onPress={() => router.push("/import")}
          />
        )}
        <ListRow
          icon="download"
          title={t("settings.export")}
          onPress={() => router.push("/settings/export")}
        />
      </ListSection>
      <ListSection title={t("settings.sections.support")}>
        <LegalPageRow page="support" />
        <LegalPageRow page="rules" />
        <ListRow
          icon="info"
          title={t("settings.about.title")}
          subtitle={t("settings.about.contents")}
          onPress={() => router.push("/settings/about")}
        />
      </ListSection>
      <ListSection title={t("settings.sections.account")}>
        <ListRow
          icon="signOut"
          title={t("settings.signOut.action")}
          hasChevron={false}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="delete"
          title={t("settings.deleteAccount.title")}
          isDestructive
          hasChevron
          onPress={() => router.push("/settings/delete-account")}
        />
      </ListSection>
    </ScrollScreen>
  );
}
