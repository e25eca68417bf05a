import { useState } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CountryPicker } from "@/components/ui/country-picker";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import type { ProfileFormValues } from "@/hooks/profile/profile-form-values";
import { useApproximateLocation, type LocationResult } from "@/hooks/use-approximate-location";
import { useFormatters } from "@/hooks/use-formatters";

export function LocationFields({ control }: { control: Control<ProfileFormValues> }) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const country = useController({ control, name: "country" }).field;
  const geoCell = useController({ control, name: "geoCell" }).field;
  const discoverable = useController({ control, name: "discoverable" }).field;
  const { isLocating, requestGeoCell, openSystemSettings } = useApproximateLocation();
  const [locationStatus, setLocationStatus] = useState<LocationResult["status"] | null>(null);
  const [isCountryPickerOpen, setIsCountryPickerOpen] = useState(false);
  const isDenied = locationStatus === "denied" || locationStatus === "blocked";

  async function updateLocation() {
    const result = await requestGeoCell();
    setLocationStatus(result.status);
    if (result.status === "located") geoCell.onChange(result.geoCell);
  }

  function getLocationError() {
    if (isDenied) return t("profileForm.locationDenied");
    return locationStatus === "unavailable" ? t("profileForm.locationUnavailable") : null;
  }

  return (
    <>
      <ListSection title={t("profileForm.whereabouts")}>
        <ListRow
          title={t("profileForm.country")}
          value={country.value && formatCountry(country.value)}
          placeholder={t("profileForm.noCountry")}
          onPress={() => setIsCountryPickerOpen(true)}
        />
        <SwitchRow
          title={t("profileForm.location")}
          subtitle={t(isLocating ? "profileForm.locating" : "profileForm.locationHint")}
          value={geoCell.value !== null}
          isDisabled={isLocating}
          error={getLocationError()}
          onValueChange={(isOn) => (isOn ? updateLocation() : geoCell.onChange(null))}
        />
        {isDenied && (
          <ListRow icon="settings" title={t("common.openSettings")} onPress={openSystemSettings} />
        )}
        {geoCell.value !== null && locationStatus !== "located" && (
          <ListRow
            icon="locate"
            title={t("profileForm.updateLocation")}
            hasChevron={false}
            isDisabled={isLocating}
            onPress={updateLocation}
          />
        )}
        <SwitchRow
          title={t("profileForm.discoverable")}
          subtitle={t("profileForm.discoverableHint")}
          value={discoverable.value}
          onValueChange={discoverable.onChange}
        />
      </ListSection>
      <CountryPicker
        isOpen={isCountryPickerOpen}
        value={country.value}
        noneLabel={t("profileForm.noCountry")}
        onChange={country.onChange}
        onClose={() => setIsCountryPickerOpen(false)}
      />
    </>
  );
}
