import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { layout, sizes, spacing } from "../tokens";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { TextPair } from "./TextPair";

type StepperProps = {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  decrementLabel: string;
  incrementLabel: string;
};

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  onChange,
  decrementLabel,
  incrementLabel,
}: StepperProps): ReactElement {
  const canDecrement = value > min;
  const canIncrement = value < max;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "decrement" && canDecrement) onChange(value - 1);
    if (nativeEvent.actionName === "increment" && canIncrement) onChange(value + 1);
  }

  return (
    <View style={layout.row}>
      <TextPair title={label} subtitle={hint} />
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          aria-label={decrementLabel}
          disabled={!canDecrement}
          onPress={() => onChange(value - 1)}
        />
        <View
          accessible
          // iOS derives its adjustable trait from this value only, not from role="slider".
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={String(value)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={styles.value}
        >
          <Text variant="heading" align="center">
            {value}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          aria-label={incrementLabel}
          disabled={!canIncrement}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center" },
  value: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
});
