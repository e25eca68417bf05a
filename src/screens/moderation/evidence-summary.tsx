import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { Photo } from "@/components/ui/photo";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import { createStyles } from "@/hooks/use-theme";
import { joinLabels } from "@/utils/join-labels";

type Evidence = Schemas["ReportEvidence"];

type EvidenceTextProps = { evidence: Evidence | null; numberOfLines?: number };

export function EvidenceText({ evidence, numberOfLines }: EvidenceTextProps) {
  const { t } = useTranslation();
  const { getTraitName } = useCatalog();
  if (!evidence) return <Text color="textSecondary">{t("moderation.evidenceErased")}</Text>;

  const { title, traits = [], text } = evidence;
  const summary = joinLabels([title, ...traits.map(getTraitName), text && `“${text}”`]);
  if (summary === "") return null;
  return <Text numberOfLines={numberOfLines}>{summary}</Text>;
}

export function EvidenceSummary({
  subject,
  evidence,
}: {
  subject: string;
  evidence: Evidence | null;
}) {
  const styles = useStyles();
  const photo = evidence?.photos[0];
  return (
    <View style={styles.row}>
      {photo && <Photo photo={photo} style={styles.photo} />}
      <View style={styles.lines}>
        <Text variant="headline">{subject}</Text>
        <EvidenceText evidence={evidence} numberOfLines={3} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: isLargeText
    ? { gap: spacing.sm }
    : { flexDirection: "row", alignItems: "center", gap: spacing.md },
  photo: { width: 76, height: 76, borderRadius: radii.medium },
  lines: { flex: isLargeText ? undefined : 1, gap: 2 },
}));
