import type { TFunction } from "i18next";
import { getErrorCode } from "./ApiError";

/** Any error in the visitor's words. Codes that only staff can get have no text of their own. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  return t(`errors.${getErrorCode(error)}`, { defaultValue: t("errors.unknown") });
}
