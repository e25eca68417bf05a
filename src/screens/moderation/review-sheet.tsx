import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Photo } from "@/components/ui/photo";
import { PhotoViewer } from "@/components/ui/photo-viewer";
import { Pressable } from "@/components/ui/pressable";
import { ListSection, Section } from "@/components/ui/section";
import { radii, spacing } from "@/constants/theme";
import { getTargetHref } from "@/utils/activity/activity-row-model";
import { formatSubject } from "@/utils/moderation-labels";

import { AuthorHistory } from "./author-history";
import { CaseBadges } from "./case-badges";
import { DecisionButtons, type DecisionType } from "./decision-buttons";
import { EvidenceText } from "./evidence-summary";

type EvidenceSectionProps = { title: string; evidence: Schemas["ReportEvidence"] | null };

function EvidenceSection({ title, evidence }: EvidenceSectionProps) {
  const { t } = useTranslation();
  const [openPhotoIndex, setOpenPhotoIndex] = useState<number | null>(null);
  const photos = evidence?.photos ?? [];

  return (
    <Section title={title}>
      <Card>
        {photos.length > 0 && (
          <View style={styles.photos}>
            {photos.map((photo, index) => (
              <Pressable
                key={photo.key}
                aria-label={t("moderation.review.openPhoto", { position: index + 1 })}
                style={photos.length === 1 ? styles.singlePhoto : styles.gridPhoto}
                onPress={() => setOpenPhotoIndex(index)}
              >
                <Photo photo={photo} size="medium" style={styles.photo} />
              </Pressable>
            ))}
          </View>
        )}
        <EvidenceText evidence={evidence} />
      </Card>
      {openPhotoIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openPhotoIndex}
          onClose={() => setOpenPhotoIndex(null)}
        />
      )}
    </Section>
  );
}

type ReviewSheetProps = {
  moderationCase: Schemas["ModerationCase"];
  isOpen: boolean;
  onClose: () => void;
  onDecide: (type: DecisionType, moderationCase: Schemas["ModerationCase"]) => void;
};

export function ReviewSheet({ moderationCase, isOpen, onClose, onDecide }: ReviewSheetProps) {
  const { t } = useTranslation();
  const { author, evidence, laterEvidence, details } = moderationCase;
  const href = evidence?.isStory ? null : getTargetHref(moderationCase, evidence?.postId);
  const contextLines = evidence?.context ?? [];
  const subject = formatSubject(moderationCase, author.handle, t);
  const selectedTypeRef = useRef<DecisionType | null>(null);

  function selectDecision(type: DecisionType) {
    selectedTypeRef.current = type;
    onClose();
  }

  // iOS cannot present the decision's sheet while this one is closing.
  function startSelectedDecision() {
    const type = selectedTypeRef.current;
    selectedTypeRef.current = null;
    if (type) onDecide(type, moderationCase);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      onDismiss={startSelectedDecision}
      title={subject}
      footer={<DecisionButtons subject={subject} onSelect={selectDecision} />}
    >
      <CaseBadges {...moderationCase} />
      {contextLines.length > 0 && (
        <ListSection title={t("moderation.review.context")}>
          {contextLines.map(({ text, isByAuthor }, index) => (
            <ListRow
              key={index}
              title={text}
              subtitle={isByAuthor ? `@${author.handle}` : t("moderation.review.otherKeeper")}
            />
          ))}
        </ListSection>
      )}
      <EvidenceSection title={t("moderation.review.reported")} evidence={evidence} />
      {laterEvidence.map((version, index) => (
        <EvidenceSection
          key={index}
          title={t("moderation.review.laterVersion")}
          evidence={version}
        />
      ))}
      {details.length > 0 && (
        <ListSection title={t("moderation.review.details")}>
          {details.map((detail, index) => (
            <ListRow key={index} title={`“${detail}”`} />
          ))}
        </ListSection>
      )}
      <AuthorHistory authorId={author.id} />
      {href && (
        <Button
          variant="plain"
          label={t("moderation.review.openTarget")}
          onPress={() => {
            onClose();
            router.push(href);
          }}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  singlePhoto: { width: "100%", aspectRatio: 16 / 10 },
  gridPhoto: { width: "48%", aspectRatio: 1 },
  photo: { flex: 1, borderRadius: radii.medium },
});
