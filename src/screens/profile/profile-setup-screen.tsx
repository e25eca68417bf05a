import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useSignOut } from "@/hooks/auth/use-sign-out";
import { useProfileForm } from "@/hooks/profile/use-profile-form";

import { AvatarField } from "./avatar-field";
import { LocationFields } from "./location-fields";
import { TermsField } from "./terms-field";
import { DisplayNameField, HandleField } from "./text-fields";

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { control, isSaving, saveProfile } = useProfileForm();
  const { signOut } = useSignOut();

  return (
    <FormScreen>
      <Stack.Screen options={{ title: t("profileForm.welcome") }} />
      <Text color="textSecondary" align="center">
        {t("profileForm.intro")}
      </Text>
      <AvatarField control={control} />
      <DisplayNameField control={control} />
      <HandleField control={control} />
      <LocationFields control={control} />
      <TermsField control={control} />
      <Button
        size="large"
        label={t("profileForm.start")}
        isLoading={isSaving}
        onPress={() => saveProfile()}
      />
      <Button variant="plain" label={t("profileForm.otherAccount")} onPress={signOut} />
    </FormScreen>
  );
}
