import { Stack } from "expo-router/stack";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/button";
import { FormScreen, ScreenFooter } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useSignOut } from "@/hooks/auth/use-sign-out";
import { useProfileForm } from "@/hooks/profile/use-profile-form";

import { AvatarField } from "./avatar-field";
import { LocationFields } from "./location-fields";
import { TermsField } from "./terms-field";
import { DisplayNameField, HandleField } from "./text-fields";

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { control, isSaving, saveProfile } = useProfileForm();
  const { signOut } = useSignOut();

  return (
    <View style={styles.screen}>
      <Stack.Screen options={{ title: t("profileForm.welcome") }} />
      <FormScreen ref={scrollViewRef}>
        <Text color="textSecondary" align="center">
          {t("profileForm.intro")}
        </Text>
        <AvatarField control={control} />
        <DisplayNameField control={control} />
        <HandleField control={control} />
        <LocationFields control={control} />
        <TermsField control={control} onFocusRequest={() => scrollViewRef.current?.scrollToEnd()} />
        <Button variant="plain" label={t("profileForm.otherAccount")} onPress={signOut} />
      </FormScreen>
      {/* The keyboard overlays the footer, so the footer never covers the focused field. */}
      <ScreenFooter>
        <Button
          size="large"
          label={t("profileForm.start")}
          isLoading={isSaving}
          onPress={() => saveProfile()}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
