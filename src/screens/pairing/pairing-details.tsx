import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { RelativePhoto } from "@/components/lineage/relative-photo";
import { useOpenRelative } from "@/components/lineage/use-open-relative";
import { Badge } from "@/components/ui/badge";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { ListSection, Section } from "@/components/ui/section";
import { StatCard, StatCardRow } from "@/components/ui/stat-card";
import { Text } from "@/components/ui/text";
import { usePairingTextContext } from "@/hooks/pairing/use-pairing-text-context";
import { useFormatters } from "@/hooks/use-formatters";
import { joinLabels } from "@/utils/join-labels";
import { getAncestorName } from "@/utils/lineage/relatives";
import {
  describeOutcome,
  describeRelation,
  hasPossibleGeneRisk,
} from "@/utils/pairing/pairing-text";

type DetailsProps = { check: Schemas["PairingCheck"] };

export function SharedAncestors({ check: { sharedAncestors, male, female } }: DetailsProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const openRelative = useOpenRelative();
  const names = { male: male.name, female: female.name };

  return (
    <ListSection title={t("pairing.sharedAncestors")}>
      {sharedAncestors.length === 0 && <ListRow title={t("pairing.noSharedAncestors")} />}
      {sharedAncestors.map((ancestor, index) => {
        const { relative, contribution, hasPendingLink } = ancestor;
        const isAnonymous = relative.kind === "private";
        return (
          <ListRow
            key={index}
            leading={<RelativePhoto relative={relative} />}
            title={isAnonymous ? t("pairing.privateAncestors") : getAncestorName(t, relative)}
            subtitle={joinLabels([
              describeRelation(t, ancestor, names),
              relative.kind === "external" && t("lineage.linkStates.stated"),
              hasPendingLink && t("pairing.pendingLink"),
            ])}
            trailing={<Text variant="numeric">{formatPercent(contribution)}</Text>}
            hasChevron={false}
            onPress={isAnonymous ? undefined : () => openRelative(relative)}
          />
        );
      })}
    </ListSection>
  );
}

export function FemaleReadiness({ check: { readiness, female } }: DetailsProps) {
  const { t } = useTranslation();
  const { formatGrams, formatAge } = useFormatters();
  const { grams, isUnderweight, isUnderage } = readiness;
  const unknownProps = {
    value: t("pairing.readiness.unknown"),
    caption: t("pairing.readiness.checkFirst"),
    color: "warning",
  } as const;

  return (
    <Section title={t("pairing.readiness.title", { name: female.name })}>
      <StatCardRow>
        <StatCard
          label={t("pairing.readiness.weight")}
          {...(grams === null
            ? unknownProps
            : {
                value: formatGrams(grams),
                caption: t(`pairing.readiness.${isUnderweight ? "underweight" : "weightOk"}`),
                color: isUnderweight ? "danger" : "accent",
              })}
        />
        <StatCard
          label={t("pairing.readiness.age")}
          {...(female.hatchDate === null
            ? unknownProps
            : {
                value: formatAge(female.hatchDate),
                caption: t(`pairing.readiness.${isUnderage ? "underage" : "ageOk"}`),
                color: isUnderage ? "danger" : "accent",
              })}
        />
      </StatCardRow>
    </Section>
  );
}

function LocusOdds({ locus }: { locus: Schemas["LocusOdds"] }) {
  const context = usePairingTextContext();
  const { t, formatters } = context;
  return (
    <ListSection footer={locus.isDisputed ? t("pairing.odds.disputed") : undefined}>
      {locus.outcomes.map((outcome) => (
        <ListRow
          key={outcome.alleles.join()}
          title={describeOutcome(context, locus, outcome)}
          trailing={
            <>
              {outcome.risk && (
                <Badge
                  tone={outcome.risk === "unconfirmed" ? "warning" : "danger"}
                  label={t(`pairing.risks.${outcome.risk}`)}
                />
              )}
              <Text variant="numeric">{formatters.formatPercent(outcome.probability)}</Text>
            </>
          }
        />
      ))}
    </ListSection>
  );
}

export function GeneOdds({ check: { geneOdds, reasons } }: DetailsProps) {
  const { t } = useTranslation();
  return (
    <Section title={t("pairing.odds.title")} footer={t("pairing.odds.footer")}>
      {hasPossibleGeneRisk(reasons) && (
        <Notice tone="warning" message={t("pairing.odds.possibleGene")} />
      )}
      {geneOdds.length === 0 && (
        <ListSection>
          <ListRow title={t("pairing.odds.none")} />
        </ListSection>
      )}
      {geneOdds.map((locus) => (
        <LocusOdds key={locus.locusId} locus={locus} />
      ))}
    </Section>
  );
}
