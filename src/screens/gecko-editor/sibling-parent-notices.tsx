import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import type { GeckoForm } from "@/hooks/geckos/use-gecko-form";
import { useSiblingParents } from "@/hooks/geckos/use-sibling-parents";
import type { OwnGecko } from "@/state/collection/own-gecko";

/** Explains each parent of `sibling` that the form left empty, until the keeper chooses another. */
export function SiblingParentNotices({ form, sibling }: { form: GeckoForm; sibling: OwnGecko }) {
  const { t } = useTranslation();
  const [sire, dam] = useWatch({ control: form.control, name: ["sireId", "damId"] });
  const parentIds = { sire, dam };

  return useSiblingParents(form, sibling)
    .filter(({ role }) => parentIds[role] === null)
    .map(({ role, kind }) => (
      <Notice
        key={role}
        tone="warning"
        title={t(`geckos.editor.unlinkableParent.${role}`, { name: sibling.name })}
        message={t(`geckos.editor.unlinkableParent.${kind}`)}
      />
    ));
}
