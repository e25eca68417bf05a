import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Photo } from "@/components/ui/photo";
import { radii } from "@/constants/theme";
import { useCatalog } from "@/hooks/geckos/use-catalog";

import type { CardGecko } from "./gecko-card-model";

type GeckoTagChipProps = {
  gecko: Pick<CardGecko, "id" | "name" | "coverPhoto"> &
    Partial<Pick<CardGecko, "morph" | "traits" | "visibility">>;
  /** Makes the chip a Remove button. Without it, the chip opens the gecko. */
  onRemove?: () => void;
};

export function GeckoTagChip({ gecko, onRemove }: GeckoTagChipProps) {
  const { morph = "", traits = [] } = gecko;
  const morphLabel = useCatalog().getMorphLabel({ morph, traits });
  return (
    <Chip
      label={gecko.name}
      detail={onRemove ? undefined : morphLabel}
      icon={gecko.visibility === "private" ? "lock" : undefined}
      leading={<Photo photo={gecko.coverPhoto} style={styles.photo} />}
      onPress={() => router.push(`/geckos/${gecko.id}`)}
      onRemove={onRemove}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 26, height: 26, borderRadius: radii.pill },
});
