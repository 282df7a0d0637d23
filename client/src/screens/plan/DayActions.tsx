import { useNavigation } from "@react-navigation/native";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShareButton } from "@/components/ShareButton";
import { isStopActive, type TimelineStop } from "@/domain/plan/timeline";
import type { IsoDate } from "@/domain/time";
import { usePlanFormatters } from "@/hooks/formatters";
import { IconButton } from "@/ui/components/IconButton";

type DayActionsProps = { date: IsoDate; stops: TimelineStop[] };

/** The header's map and share buttons. An empty day has neither. */
export function DayActions({ date, stops }: DayActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShareText } = usePlanFormatters();
  if (!stops.some(isStopActive)) return null;

  return (
    <>
      <IconButton
        icon={MapIcon}
        aria-label={t("plan.showMap")}
        onPress={() => navigation.navigate("PlanMap", { date })}
      />
      <ShareButton variant="field" message={formatShareText(date, stops)} />
    </>
  );
}
