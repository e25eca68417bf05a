import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { DateRow } from "@/components/geckos/date-row";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import type { ImportController } from "@/hooks/imports/use-import";
import { useFormatters } from "@/hooks/use-formatters";

import { QuestionCard } from "./question-card";

type QuestionProps = { preview: Schemas["ImportPreview"]; controller: ImportController };

function DateOrderQuestion({
  question: { field, example, choices },
  controller,
}: {
  question: Schemas["ImportDateQuestion"];
  controller: ImportController;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const optionName = `${field}Order` as const;
  const answer = controller.options[optionName];

  return (
    <QuestionCard
      title={t("imports.questions.dateOrderTitle", { example })}
      message={t(`imports.questions.dateOrderHints.${field}`)}
      isAnswered={answer !== undefined}
    >
      <ListSection>
        {choices.map(({ order, date }) => (
          <ListRow
            key={order}
            title={t(`imports.questions.dateOrders.${order}`)}
            value={date && formatDate(date)}
            role="radio"
            aria-checked={answer === order}
            icon={answer === order ? "checkCircle" : "circle"}
            hasChevron={false}
            onPress={() => controller.changeOptions({ [optionName]: order })}
          />
        ))}
      </ListSection>
    </QuestionCard>
  );
}

function WeightDateQuestion({ preview, controller }: QuestionProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "imports.questions" });
  const { weightDate } = controller.options;

  return (
    <QuestionCard
      title={t("weightDateTitle")}
      message={t("weightDateHint", { count: preview.undatedWeightCount })}
      isAnswered={weightDate !== undefined}
    >
      <ListSection>
        <DateRow
          label={t("weighedOn")}
          placeholder={t("chooseDate")}
          value={weightDate ?? null}
          onChange={(date) => controller.changeOptions({ weightDate: date })}
        />
      </ListSection>
    </QuestionCard>
  );
}

function ErrorsQuestion({ preview, controller }: QuestionProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "imports.questions" });
  const { skipsErrors, setSkipsErrors } = controller;
  const count = preview.problems.filter(({ severity }) => severity === "error").length;

  return (
    <QuestionCard
      title={t("errorsTitle", { count })}
      message={t("errorsHint")}
      isAnswered={skipsErrors}
    >
      <ListSection>
        <SwitchRow
          title={t("skipErrors", { count })}
          value={skipsErrors}
          onValueChange={setSkipsErrors}
        />
      </ListSection>
    </QuestionCard>
  );
}

export function PreviewQuestions({ preview, controller }: QuestionProps) {
  return (
    <>
      {preview.dateQuestions.map((question) => (
        <DateOrderQuestion key={question.field} question={question} controller={controller} />
      ))}
      {preview.undatedWeightCount > 0 && (
        <WeightDateQuestion preview={preview} controller={controller} />
      )}
      {preview.blockers.includes("errors") && (
        <ErrorsQuestion preview={preview} controller={controller} />
      )}
    </>
  );
}
