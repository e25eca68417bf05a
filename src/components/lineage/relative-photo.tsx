import { View } from "react-native";

import type { PhotoSource } from "@/api/photo-source";
import { Icon, type IconName } from "@/components/ui/icon";
import { Photo } from "@/components/ui/photo";
import { createStyles } from "@/hooks/use-theme";
import type { Relative } from "@/utils/lineage/relatives";

const KIND_ICONS = {
  external: "document",
  removed: "history",
  private: "lock",
  unknown: "help",
} satisfies Record<string, IconName>;

type RelativePhotoProps = {
  /** Null for an unknown relative. */
  relative: { kind: Relative["kind"]; coverPhoto?: PhotoSource | null } | null;
  size?: number;
};

/** A gecko's cover photo, or a tile whose icon says why there is none. */
export function RelativePhoto({ relative, size = 40 }: RelativePhotoProps) {
  const styles = useStyles();
  const frame = { width: size, height: size, borderRadius: size / 4 };
  const kind = relative?.kind ?? "unknown";
  if (kind === "gecko") return <Photo photo={relative?.coverPhoto} style={[styles.photo, frame]} />;

  const isExternal = kind === "external";
  return (
    <View style={[styles.tile, isExternal && styles.externalTile, frame]}>
      <Icon
        name={KIND_ICONS[kind]}
        size={size / 2}
        color={isExternal ? "accent" : "textSecondary"}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A drag that starts on a photo belongs to the tree around it.
  photo: { pointerEvents: "none" },
  tile: { alignItems: "center", justifyContent: "center", backgroundColor: colors.surfaceMuted },
  externalTile: { backgroundColor: colors.accentSurface },
}));
