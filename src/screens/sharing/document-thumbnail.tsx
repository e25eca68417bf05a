import { View } from "react-native";

import type { PhotoSource } from "@/api/photo-source";
import { Icon } from "@/components/ui/icon";
import { Photo } from "@/components/ui/photo";
import { shadows } from "@/constants/theme";
import type { DocumentKind } from "@/hooks/sharing/use-gecko-document";
import { createStyles } from "@/hooks/use-theme";

const GENERATION_SLOT_COUNTS = [2, 4, 8];

function TextLines() {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      <View style={[styles.line, styles.titleLine]} />
      <View style={styles.line} />
      <View style={[styles.line, styles.shortLine]} />
    </View>
  );
}

/** A miniature of the printed document. */
export function DocumentThumbnail({
  kind,
  photo,
}: {
  kind: DocumentKind;
  photo: PhotoSource | null;
}) {
  const styles = useStyles();

  if (kind === "label") {
    return (
      <View aria-hidden style={[styles.paper, styles.row]}>
        <TextLines />
        <Icon name="qrCode" size={34} color="text" />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.paper}>
      <View style={styles.row}>
        <Photo photo={photo} style={styles.photo} />
        <TextLines />
      </View>
      <View style={styles.tree}>
        {GENERATION_SLOT_COUNTS.map((slotCount) => (
          <View key={slotCount} style={styles.generation}>
            {Array.from({ length: slotCount }, (_, index) => (
              <View key={index} style={styles.ancestor} />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.row}>
        <TextLines />
        <Icon name="qrCode" size={20} color="text" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  paper: {
    gap: 4,
    width: 88,
    padding: 7,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: shadows.control,
  },
  row: { flexDirection: "row", alignItems: "center", gap: 5 },
  photo: { width: 30, height: 26, borderRadius: 4 },
  lines: { flex: 1, gap: 3 },
  line: { height: 3, borderRadius: 2, backgroundColor: colors.border },
  titleLine: { width: "70%", height: 4, backgroundColor: colors.accent },
  shortLine: { width: "55%" },
  tree: { flexDirection: "row", gap: 4, height: 46 },
  generation: { flex: 1, justifyContent: "space-around" },
  ancestor: { height: 4, borderRadius: 2, backgroundColor: colors.accent, opacity: 0.35 },
}));
