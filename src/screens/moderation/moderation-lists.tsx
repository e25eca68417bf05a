import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { minTouchTarget, radii } from "@/constants/theme";
import { useCreateDecision } from "@/hooks/moderation/use-moderation-actions";
import { useModerationLog, useModerationQueue } from "@/hooks/moderation/use-moderation-lists";

import { ActionCard } from "./action-card";
import { cardStyles } from "./card-styles";
import { CaseCard } from "./case-card";
import type { DecisionType } from "./decision-buttons";
import { DecisionSheet } from "./decision-sheet";
import { ReviewSheet } from "./review-sheet";

type ModerationCase = Schemas["ModerationCase"];
type CaseSheet = "review" | "hide" | "suspend";

function CardSkeletons() {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={cardStyles.card}>
          <Skeleton width="40%" height={22} radius={radii.pill} />
          <Skeleton height={76} radius={radii.medium} />
          <Skeleton width="60%" />
          <Skeleton height={minTouchTarget} radius={radii.pill} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function OpenCaseList() {
  const { t } = useTranslation();
  const query = useModerationQueue();
  const dismissal = useCreateDecision();
  // The selection outlives the open sheet, so that a note survives an accidental swipe down.
  const [selection, setSelection] = useState<{
    sheet: CaseSheet;
    moderationCase: ModerationCase;
  }>();
  const [isOpen, setIsOpen] = useState(false);
  const sheetProps = { isOpen, onClose: () => setIsOpen(false) };

  function openSheet(sheet: CaseSheet, moderationCase: ModerationCase) {
    setSelection({ sheet, moderationCase });
    setIsOpen(true);
  }

  function startDecision(type: DecisionType, moderationCase: ModerationCase) {
    const { targetType, targetId } = moderationCase;
    if (type === "dismiss") dismissal.mutate({ type, targetType, targetId });
    else openSheet(type, moderationCase);
  }

  return (
    <>
      <PagedList
        query={query}
        data={query.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CaseCard
            moderationCase={item}
            isDismissing={dismissal.isPending && dismissal.variables.targetId === item.targetId}
            onReview={(moderationCase) => openSheet("review", moderationCase)}
            onDecide={startDecision}
          />
        )}
        skeleton={<CardSkeletons />}
        maintainVisibleContentPosition={{ disabled: true }}
        empty={
          <EmptyState
            icon="checkCircle"
            title={t("moderation.emptyQueueTitle")}
            message={t("moderation.emptyQueueMessage")}
          />
        }
      />
      {selection?.sheet === "review" && (
        <ReviewSheet
          {...sheetProps}
          moderationCase={selection.moderationCase}
          onDecide={startDecision}
        />
      )}
      {selection && selection.sheet !== "review" && (
        <DecisionSheet
          key={selection.moderationCase.id}
          {...sheetProps}
          type={selection.sheet}
          moderationCase={selection.moderationCase}
        />
      )}
    </>
  );
}

export function ResolvedList() {
  const { t } = useTranslation();
  const query = useModerationLog();
  return (
    <PagedList
      query={query}
      data={query.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ActionCard action={item} />}
      skeleton={<CardSkeletons />}
      maintainVisibleContentPosition={{ disabled: true }}
      empty={
        <EmptyState
          icon="history"
          title={t("moderation.emptyLogTitle")}
          message={t("moderation.emptyLogMessage")}
        />
      }
    />
  );
}
