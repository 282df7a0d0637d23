import { useTranslation } from "react-i18next";
import { createStayFormatters, type StayFormatters } from "@/domain/stayFormatters";
import { useFormatters } from "./useFormatters";

export function useStayFormatters(): StayFormatters {
  const { t } = useTranslation();
  return createStayFormatters(useFormatters(), t);
}
