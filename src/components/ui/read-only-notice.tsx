import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { useIsReadOnly } from "@/hooks/session/use-is-read-only";

import { Notice } from "./notice";

/** Renders nothing unless the current user is suspended. */
export function ReadOnlyNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  if (!useIsReadOnly()) return null;
  return (
    <Notice
      tone="warning"
      icon="lock"
      message={t("ui.readOnly")}
      action={{ label: t("ui.readOnlyReason"), onPress: () => router.push("/activity") }}
      style={style}
    />
  );
}
