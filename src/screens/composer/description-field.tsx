import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/limits";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { isTooLong } from "@/utils/posts/text-limit";

const limit = LIMITS.photoDescriptionMaxLength;

export function DescriptionField(props: TextFieldProps & { value: string }) {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      placeholder={t("composer.description.placeholder")}
      maxCharacters={limit}
      error={isTooLong(props.value, limit) ? t("ui.tooLong", { limit }) : null}
      {...props}
    />
  );
}
