import type { Event } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FactRow } from "@/ui/components/FactRow";

/** Renders nothing for an event outside any programme. */
export function ProgrammeLink({
  event: { programmeId, programme },
}: {
  event: Event;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!programmeId || !programme) return null;

  return (
    <FactRow
      icon={Sparkles}
      iconColor="events"
      label={t("events.programme.partOf")}
      value={programme}
      onPress={() => navigation.navigate("Programme", { programmeId }, { pop: true })}
    />
  );
}
