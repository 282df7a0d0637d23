import { useAtom } from "jotai";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Sunset from "lucide-react-native/icons/sunset";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DAY_BEFORE_REMINDER_TIME, REMINDER_KINDS } from "@/domain/bookings/reminders";
import { reminderSettingsAtom } from "@/state/notifications";
import { ListCard } from "@/ui/components/ListCard";
import { SwitchRow } from "@/ui/components/SwitchRow";

const KIND_ICONS = {
  dayBefore: { icon: Sunset, iconColor: "dine" },
  hourBefore: { icon: AlarmClock, iconColor: "stay" },
} as const;

export function ReminderSwitches(): ReactElement {
  const { t } = useTranslation();
  const [settings, setSettings] = useAtom(reminderSettingsAtom);

  return (
    <ListCard>
      {REMINDER_KINDS.map(kind => (
        <SwitchRow
          key={kind}
          {...KIND_ICONS[kind]}
          title={t(`notifications.settings.${kind}.title`)}
          subtitle={t(`notifications.settings.${kind}.hint`, { time: DAY_BEFORE_REMINDER_TIME })}
          value={settings[kind]}
          onChange={value => setSettings({ ...settings, [kind]: value })}
        />
      ))}
    </ListCard>
  );
}
