import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { PLAN_DAY_MINUTES } from "@/domain/plan/dates";
import { type MinuteRange, TIME_STEP_MINUTES, toInstant } from "@/domain/plan/minuteRange";
import { getIstanbulTime, type IsoDate } from "@/domain/time";
import { Icon } from "@/ui/components/Icon";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { colors, layout, radii, spacing } from "@/ui/tokens";
import { TimePicker } from "./TimePicker";

type RangeField = keyof MinuteRange;

type TimeRangePickerProps = {
  date: IsoDate;
  value: MinuteRange;
  onChange(value: MinuteRange): void;
  labels: Record<RangeField, string>;
  /** A new start always moves the end. Otherwise, only a start that would pass the end does. */
  keepsDuration?: boolean;
};

const FIELDS: RangeField[] = ["startMinute", "endMinute"];

export function TimeRangePicker({
  date,
  value,
  onChange,
  labels,
  keepsDuration = false,
}: TimeRangePickerProps): ReactElement {
  const [openField, setOpenField] = useState<RangeField | null>(null);

  function changeStart(startMinute: number): void {
    const movesEnd = keepsDuration || startMinute >= value.endMinute;
    const endMinute = value.endMinute + (movesEnd ? startMinute - value.startMinute : 0);
    onChange({ startMinute, endMinute: Math.min(endMinute, PLAN_DAY_MINUTES) });
  }

  function renderField(field: RangeField): ReactElement {
    const time = getIstanbulTime(toInstant(date, value[field]));
    const isOpen = field === openField;
    return (
      <Touchable
        key={field}
        aria-label={joinLabels(labels[field], time)}
        aria-expanded={isOpen}
        onPress={() => setOpenField(isOpen ? null : field)}
        style={[styles.field, isOpen && styles.openField]}
      >
        <View style={layout.fill}>
          <Text variant="captionSmall" color="textSecondary">
            {labels[field]}
          </Text>
          <Text variant="heading" color={isOpen ? "accent" : "text"}>
            {time}
          </Text>
        </View>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.fields}>{FIELDS.map(renderField)}</View>
      {openField === "startMinute" && (
        <TimePicker
          date={date}
          value={value.startMinute}
          min={0}
          max={PLAN_DAY_MINUTES - TIME_STEP_MINUTES}
          onChange={changeStart}
        />
      )}
      {openField === "endMinute" && (
        <TimePicker
          date={date}
          value={value.endMinute}
          min={value.startMinute + TIME_STEP_MINUTES}
          max={PLAN_DAY_MINUTES}
          onChange={endMinute => onChange({ ...value, endMinute })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  fields: { flexDirection: "row", gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  openField: { borderColor: colors.accent, backgroundColor: colors.surface },
});
