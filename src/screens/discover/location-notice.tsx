import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import type { DiscoverLocation } from "@/hooks/discover/use-discover-location";

type LocationNoticeProps = Pick<ComponentProps<typeof Notice>, "secondaryAction" | "style"> & {
  location: DiscoverLocation;
  /** Defaults to only finding the user's cell. */
  onTurnOn?: () => void;
};

export function LocationNotice({ location, onTurnOn, ...props }: LocationNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      {...props}
      icon="locationOff"
      title={t("discover.location.offTitle")}
      message={t("discover.location.offMessage")}
      action={{
        label: location.isBlocked ? t("common.openSettings") : t("discover.location.turnOn"),
        isLoading: location.isLocating,
        onPress: onTurnOn ?? location.locateUser,
      }}
    />
  );
}
