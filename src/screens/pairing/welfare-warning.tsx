import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { usePairingTextContext } from "@/hooks/pairing/use-pairing-text-context";
import { createStyles } from "@/hooks/use-theme";
import { describeRisk, hasPossibleGeneRisk } from "@/utils/pairing/pairing-text";

type WelfareWarningProps = Pick<Schemas["PairingCheck"], "geneOdds" | "reasons">;

/** A solid red banner for lethal and harmful genotypes, and a caution for uncertain risks. */
export function WelfareWarning({ geneOdds, reasons }: WelfareWarningProps) {
  const styles = useStyles();
  const context = usePairingTextContext();
  const riskOutcomes = geneOdds.flatMap(({ outcomes }) => outcomes).filter(({ risk }) => risk);
  const describeRisks = (isUnconfirmed: boolean) =>
    riskOutcomes
      .filter(({ risk }) => (risk === "unconfirmed") === isUnconfirmed)
      .map((outcome) => describeRisk(context, outcome));
  const possibleRisks = hasPossibleGeneRisk(reasons)
    ? [context.t("pairing.warnings.possibleGene")]
    : [];
  const dangerMessage = describeRisks(false).join(" ");
  const cautionMessage = [...describeRisks(true), ...possibleRisks].join(" ");

  return (
    <>
      {dangerMessage !== "" && (
        <View accessible role="alert" style={styles.banner}>
          <View style={styles.titleRow}>
            <Icon name="warning" size={26} color="onAccent" />
            <Text variant="title" color="onAccent" style={styles.title}>
              {context.t("pairing.dangerTitle")}
            </Text>
          </View>
          <Text weight="medium" color="onAccent">
            {dangerMessage}
          </Text>
        </View>
      )}
      {cautionMessage !== "" && (
        <Notice tone="warning" title={context.t("pairing.cautionTitle")} message={cautionMessage} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
}));
