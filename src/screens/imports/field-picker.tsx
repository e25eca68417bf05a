import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { getColumnName } from "@/utils/imports/columns";

type ImportField = Schemas["ImportField"];

/** The Crestkin id fields are left out: only an export has them, under headers that are recognised. */
const FIELD_GROUPS = [
  { name: "identity", fields: ["name", "idCode", "sex", "hatchDate", "hatchApprox", "species"] },
  { name: "parents", fields: ["sire", "sireIdCode", "dam", "damIdCode"] },
  { name: "details", fields: ["morph", "traits", "weight", "weightDate", "status", "notes"] },
] as const satisfies { name: string; fields: ImportField[] }[];

type FieldPickerProps = {
  column: Schemas["ImportColumn"];
  isOpen: boolean;
  onClose: () => void;
  onSelect: (field: ImportField | null) => void;
};

export function FieldPicker({ column, onSelect, ...props }: FieldPickerProps) {
  const { t } = useTranslation();
  const name = getColumnName(column, t);

  return (
    <BottomSheet
      {...props}
      title={t("imports.picker.title", { name })}
      footer={
        <Button
          variant="secondary"
          label={t("imports.picker.skip")}
          onPress={() => onSelect(null)}
        />
      }
    >
      {FIELD_GROUPS.map((group) => (
        <Section key={group.name} title={t(`imports.picker.${group.name}`)}>
          <ChipGroup>
            {group.fields.map((field) => (
              <Chip
                key={field}
                role="radio"
                label={t(`imports.fields.${field}`)}
                isSelected={column.field === field}
                onPress={() => onSelect(field)}
              />
            ))}
          </ChipGroup>
        </Section>
      ))}
    </BottomSheet>
  );
}
