import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { DiscoverLocation } from "@/hooks/discover/use-discover-location";

type LocationNoticeProps = {
  location: DiscoverLocation;
  /** Defaults to only finding the user's cell. */
  onTurnOn?: () => void;
  /** Further actions. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function LocationNotice({ location, onTurnOn, children, style }: LocationNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="locationOff"
      title={t("discover.location.offTitle")}
      message={t("discover.location.offMessage")}
      style={style}
    >
      <Button
        size="small"
        label={location.isBlocked ? t("common.openSettings") : t("discover.location.turnOn")}
        isLoading={location.isLocating}
        onPress={onTurnOn ?? location.locateUser}
      />
      {children}
    </Notice>
  );
}
