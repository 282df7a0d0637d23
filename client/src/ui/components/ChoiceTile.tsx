import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { joinLabels } from "../joinLabels";
import { type ColorPair, colors, radii, sizes, spacing, tones } from "../tokens";
import type { Action } from "./Button";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChoiceTileProps = Action & {
  caption?: string;
  /** When given, the tile is a radio button. Without it, it is a blue button that acts at once. */
  selected?: boolean;
  disabled?: boolean;
  "aria-label"?: string;
};

function getTileColors(selected: boolean | undefined, disabled: boolean): ColorPair {
  if (disabled) return { foreground: "textDisabled", background: "field" };
  if (selected === undefined) return tones.info;
  if (selected) return { foreground: "textInverse", background: "accent" };
  return { foreground: "text", background: "field" };
}

export function ChoiceTile({
  label,
  onPress,
  caption,
  selected,
  disabled = false,
  "aria-label": accessibleName = joinLabels(label, caption),
}: ChoiceTileProps): ReactElement {
  const { foreground, background } = getTileColors(selected, disabled);
  const isRadio = selected !== undefined;

  return (
    <Touchable
      role={isRadio ? "radio" : "button"}
      aria-label={accessibleName}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, isRadio && styles.radio, { backgroundColor: colors[background] }]}
    >
      <Text variant="label" color={foreground} align="center">
        {label}
      </Text>
      {caption ? (
        <Text variant="captionSmall" color={foreground} align="center">
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  radio: { minHeight: sizes.field },
});
