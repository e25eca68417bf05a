import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { NotFoundState } from "@/components/ui/error-state";
import { ScrollScreen } from "@/components/ui/screen";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen contentContainerStyle={{ flexGrow: 1 }}>
      <NotFoundState
        action={{ label: t("shell.goToFeed"), onPress: () => router.dismissTo("/") }}
      />
    </ScrollScreen>
  );
}
