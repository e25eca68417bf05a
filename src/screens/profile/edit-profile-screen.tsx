import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { HeaderAction } from "@/components/ui/header-buttons";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { FormScreen } from "@/components/ui/screen";
import { useProfileForm } from "@/hooks/profile/use-profile-form";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";

import { AvatarField } from "./avatar-field";
import { LocationFields } from "./location-fields";
import { BioField, DisplayNameField, HandleField } from "./text-fields";

export function EditProfileScreen({ draftId }: { draftId?: string }) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { control, isDirty, isSaving, saveProfile } = useProfileForm(draftId);
  const { closeScreen } = useDiscardConfirmation(isDirty);

  const renderSaveAction = () => (
    <HeaderAction
      label={t("common.save")}
      isLoading={isSaving}
      isDisabled={isReadOnly}
      onPress={() => saveProfile(closeScreen)}
    />
  );

  return (
    <FormScreen>
      <Stack.Screen
        options={{ title: t("profileForm.editTitle"), headerRight: renderSaveAction }}
      />
      <ReadOnlyNotice />
      <AvatarField control={control} />
      <DisplayNameField control={control} />
      <HandleField control={control} />
      <BioField control={control} />
      <LocationFields control={control} />
    </FormScreen>
  );
}
