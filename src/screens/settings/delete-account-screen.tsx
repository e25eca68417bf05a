import { router } from "expo-router";
import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { FormScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { TextField } from "@/components/ui/text-field";
import { useDeleteAccount } from "@/hooks/settings/use-delete-account";

export function DeleteAccountScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.deleteAccount" });
  const form = useDeleteAccount();

  return (
    <FormScreen>
      <Stack.Screen options={{ title: t("title") }} />
      <Notice
        tone="warning"
        title={t("heading")}
        message={t("intro")}
        action={{ label: t("exportFirst"), onPress: () => router.push("/settings/export") }}
      />
      <ListSection title={t("removedTitle")}>
        <ListRow icon="person" title={t("removedProfile")} />
        <ListRow icon="gallery" title={t("removedPosts")} />
        <ListRow icon="message" title={t("removedMessages")} />
        <ListRow icon="grid" title={t("removedGeckos")} />
      </ListSection>
      <ListSection title={t("keptTitle")}>
        <ListRow icon="lineage" title={t("keptAncestors")} subtitle={t("keptAncestorsHint")} />
        <ListRow icon="shield" title={t("keptModeration")} />
      </ListSection>
      <TextField
        label={t("handleLabel")}
        placeholder={`@${form.handle}`}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="ascii-capable"
        value={form.typedHandle}
        onChangeText={form.setTypedHandle}
      />
      <Button
        size="large"
        variant="danger"
        label={t("action")}
        isDisabled={!form.canDelete}
        isLoading={form.isDeleting}
        onPress={form.confirmDeletion}
      />
    </FormScreen>
  );
}
