import Clock from "lucide-react-native/icons/clock";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinFacts } from "@/domain/joinFacts";
import { addDays, DAYS_PER_WEEK, getIstanbulDate, type IsoDate, listDates } from "@/domain/time";
import {
  findOpeningException,
  getOpeningDate,
  type OpeningSchedule,
} from "@/domain/venues/openingHours";
import { listPeriodLabels } from "@/domain/venues/openingLabels";
import { useFormatters } from "@/hooks/formatters";
import { useNow } from "@/hooks/useNow";
import { Divider } from "@/ui/components/Divider";
import { FactRow } from "@/ui/components/FactRow";
import { Text } from "@/ui/components/Text";
import { joinLabels } from "@/ui/joinLabels";
import { colors, layout, radii, spacing } from "@/ui/tokens";

/** Later exceptions are too far ahead to matter to a visit. */
const EXCEPTION_DAYS_AHEAD = 90;

/** The current hours, which expand to the next seven days and the exceptions after them. */
export function OpeningHoursRow({ schedule }: { schedule: OpeningSchedule }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatDate } = useFormatters();
  const now = useNow();
  const firstDate = getOpeningDate(schedule, now);
  const firstTitle =
    firstDate === getIstanbulDate(now) ? t("common.today") : formatWeekday(firstDate);
  const [isExpanded, setIsExpanded] = useState(false);

  const laterExceptionDates = schedule.openingExceptions
    .map(exception => exception.date)
    .filter(
      date =>
        date >= addDays(firstDate, DAYS_PER_WEEK) &&
        date <= addDays(firstDate, EXCEPTION_DAYS_AHEAD),
    )
    .sort();

  return (
    <>
      <FactRow
        icon={Clock}
        label={joinFacts(firstTitle, findOpeningException(schedule, firstDate)?.label)}
        value={listPeriodLabels(schedule, firstDate, t).join(", ")}
        expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.table}>
          {listDates(firstDate, DAYS_PER_WEEK).map(date => (
            <DayRow
              key={date}
              schedule={schedule}
              date={date}
              title={formatWeekday(date)}
              isCurrent={date === firstDate}
            />
          ))}
          {laterExceptionDates.length > 0 && <Divider />}
          {laterExceptionDates.map(date => (
            <DayRow key={date} schedule={schedule} date={date} title={formatDate(date)} />
          ))}
        </View>
      )}
    </>
  );
}

type DayRowProps = { schedule: OpeningSchedule; date: IsoDate; title: string; isCurrent?: boolean };

function DayRow({ schedule, date, title, isCurrent }: DayRowProps): ReactElement {
  const { t } = useTranslation();
  const exception = findOpeningException(schedule, date);
  const periodLabels = listPeriodLabels(schedule, date, t);
  const variant = isCurrent ? "label" : "body";

  return (
    <View
      accessible
      aria-label={joinLabels(title, exception?.label, ...periodLabels)}
      style={styles.day}
    >
      <View style={layout.fill}>
        <Text variant={variant}>{title}</Text>
        {exception && (
          <Text variant="labelTiny" color="warning">
            {exception.label}
          </Text>
        )}
      </View>
      <Text variant={variant} align="right">
        {periodLabels.join("\n")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: spacing.sm,
    marginVertical: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
  day: { ...layout.row, alignItems: "flex-start" },
});
