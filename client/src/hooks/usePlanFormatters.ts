import { useTranslation } from "react-i18next";
import { createPlanFormatters, type PlanFormatters } from "@/domain/plan/planFormatters";
import { useFormatters } from "./useFormatters";

export function usePlanFormatters(): PlanFormatters {
  const { t } = useTranslation();
  return createPlanFormatters(useFormatters(), t);
}
