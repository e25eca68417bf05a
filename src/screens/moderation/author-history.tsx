import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { QueryFallback } from "@/components/ui/query-state";
import { ListSection, Section } from "@/components/ui/section";
import { Skeleton } from "@/components/ui/skeleton";
import { useModerationLog } from "@/hooks/moderation/use-moderation-lists";
import { useFormatters } from "@/hooks/use-formatters";
import { joinLabels } from "@/utils/join-labels";
import { formatSubject } from "@/utils/moderation-labels";

/** The latest page of decisions on one author. */
export function AuthorHistory({ authorId }: { authorId: string }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { items, isPending, isPaused, error, retry } = useModerationLog(authorId);
  const title = t("moderation.review.history");

  if (isPending || error) {
    const skeleton = <Skeleton height={50} />;
    return (
      <Section title={title}>
        <QueryFallback error={error} isPaused={isPaused} onRetry={retry} skeleton={skeleton} />
      </Section>
    );
  }

  return (
    <ListSection title={title}>
      {items.length === 0 && <ListRow title={t("moderation.review.noHistory")} />}
      {items.map((action) => (
        <ListRow
          key={action.id}
          title={joinLabels([
            t(`moderation.outcomes.${action.type}`),
            action.reason && t(`safety.reasons.${action.reason}`),
            action.undoneAt && t("moderation.undone"),
          ])}
          subtitle={formatSubject(action, action.authorHandle, t)}
          placeholder={formatRelativeTime(action.createdAt)}
        />
      ))}
    </ListSection>
  );
}
