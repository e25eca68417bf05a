import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/section";
import { useLineage } from "@/hooks/lineage/use-lineage-queries";
import { useLinkActions } from "@/hooks/lineage/use-link-actions";
import { useParentField } from "@/hooks/lineage/use-parent-field";
import { joinLabels } from "@/utils/join-labels";
import { findParentNode, PARENT_ROLES, type ParentRole } from "@/utils/lineage/relatives";

import { ParentPicker } from "./parent-picker";
import { RelativePhoto } from "./relative-photo";

type ParentRowProps = {
  role: ParentRole;
  field: ReturnType<typeof useParentField>;
  error: string | undefined;
  onChange: (parentId: string | null) => void;
};

function ParentRow({ role, field, error, onChange }: ParentRowProps) {
  const { t } = useTranslation();
  const { removeLink } = useLinkActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { parentId, parent, isPending, hiddenLink, setPickedOption } = field;
  const title = t(`lineage.roles.${role}`);
  const placeholder = t("lineage.choose");

  async function removeParent() {
    if (hiddenLink && parent) await removeLink(hiddenLink, parent.name);
    else onChange(null);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListRow
        title={title}
        value={parent?.name}
        placeholder={placeholder}
        aria-label={joinLabels(
          [title, isPending && t("common.pending"), parent?.name ?? placeholder],
          ", ",
        )}
        trailing={
          parent && (
            <>
              {isPending && <Badge tone="warning" label={t("common.pending")} />}
              <RelativePhoto relative={parent} size={30} />
            </>
          )
        }
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      <ParentPicker
        role={role}
        selectedId={parentId}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(option) => {
          setPickedOption(option);
          onChange(option.id);
        }}
        onRemove={parent ? () => void removeParent() : undefined}
      />
    </>
  );
}

type ParentFieldsProps = {
  /** The gecko or external ancestor being edited; undefined for a new one. */
  geckoId?: string;
  sireId: string | null;
  damId: string | null;
  onChange: (role: ParentRole, parentId: string | null) => void;
  errors?: Partial<Record<ParentRole, string>>;
};

export function ParentFields({ geckoId, sireId, damId, onChange, errors }: ParentFieldsProps) {
  const { t } = useTranslation();
  const savedNodes = useLineage(geckoId ?? null).data?.nodes ?? [];
  const fields = {
    sire: useParentField(sireId, findParentNode(savedNodes, "sire")),
    dam: useParentField(damId, findParentNode(savedNodes, "dam")),
  };
  const hasPendingLink = fields.sire.isPending || fields.dam.isPending;

  return (
    <ListSection
      title={t("lineage.generations.parents")}
      footer={hasPendingLink ? t("lineage.requestDisclosure") : undefined}
    >
      {PARENT_ROLES.map((role) => (
        <ParentRow
          key={role}
          role={role}
          field={fields[role]}
          error={errors?.[role]}
          onChange={(parentId) => onChange(role, parentId)}
        />
      ))}
    </ListSection>
  );
}
