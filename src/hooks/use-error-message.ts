import { useTranslation } from "react-i18next";

import type { ErrorValues } from "@/api/api-error";

type CodedError = { code: string; values?: ErrorValues };

function isCodedError(error: unknown): error is CodedError {
  return typeof error === "object" && error !== null && "code" in error;
}

/**
 * Returns a function that words an `ApiError`, one of its field errors or any `{ code, values }`
 * from the key `errors.<code>`. Anything else gets the generic message.
 */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const genericMessage = t("errors.unknown");
    if (!isCodedError(error)) return genericMessage;
    return t(`errors.${error.code}`, { replace: error.values, defaultValue: genericMessage });
  };
}
