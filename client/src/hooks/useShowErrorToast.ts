import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/services/getErrorMessage";
import { showToast } from "@/ui/showToast";

/** For a failed write whose control has no room for a notice, and is itself the retry. */
export function useShowErrorToast(): (error: Error) => void {
  const { t } = useTranslation();
  return error => showToast({ type: "error", message: getErrorMessage(error, t) });
}
