import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { ListSection } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { spacing } from "@/constants/theme";
import type { GeckoForm } from "@/hooks/geckos/use-gecko-form";
import { useConfirm } from "@/hooks/use-confirm";
import { createStyles } from "@/hooks/use-theme";
import { GECKO_STATUSES } from "@/utils/geckos/collection-filter";

export function ListingFields({ form: { control } }: { form: GeckoForm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const status = useController({ control, name: "status" });
  const visibility = useController({ control, name: "visibility" });
  const isPublic = visibility.field.value === "public";

  async function selectStatus(nextStatus: Schemas["GeckoStatus"]) {
    status.field.onChange(nextStatus);
    if (nextStatus !== "forBreeding" || isPublic) return;
    const isConfirmed = await confirm({
      title: t("geckos.editor.makePublicTitle"),
      message: t("geckos.editor.makePublicMessage"),
      confirmLabel: t("geckos.editor.makePublic"),
      cancelLabel: t("geckos.editor.keepPrivate"),
    });
    if (isConfirmed) visibility.field.onChange("public");
  }

  return (
    <ListSection title={t("geckos.fields.status")}>
      <ChipGroup style={styles.statuses}>
        {GECKO_STATUSES.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`geckos.statuses.${value}`)}
            isSelected={value === status.field.value}
            style={styles.status}
            onPress={() => selectStatus(value)}
          />
        ))}
      </ChipGroup>
      <SwitchRow
        icon={isPublic ? "globe" : "lock"}
        title={t("geckos.public")}
        subtitle={t(isPublic ? "geckos.editor.publicHint" : "geckos.editor.privateHint")}
        value={isPublic}
        onValueChange={(value) => visibility.field.onChange(value ? "public" : "private")}
      />
    </ListSection>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  statuses: { padding: spacing.md },
  status: { flexGrow: 1, flexBasis: isLargeText ? "100%" : "45%" },
}));
