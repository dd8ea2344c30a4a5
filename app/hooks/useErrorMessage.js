import { useCallback } from "react";
import { useTranslation } from "react-i18next";

/** Returns a function from any error to text for the user: `errors.<code>`, with `details` interpolated. */
export const useErrorMessage = () => {
  const { t } = useTranslation();
  return useCallback(
    (error) => t([`errors.${error?.code}`, "errors.unknown_error"], { replace: error?.details ?? {} }),
    [t],
  );
};
