import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { DOT_DIAMETER, hasLabel, type PinDisplay } from "@/domain/map/pinLayout";
import { Icon } from "@/ui/components/Icon";
import { Text } from "@/ui/components/Text";
import { applyOpacity, colors, radii, shadows } from "@/ui/tokens";
import { getLabelLineCount, MAX_LABEL_FONT_SCALE, type MapPin, PIN_VARIANTS } from "./pins";

type PinViewProps = { pin: MapPin; display: PinDisplay };

const ICON_SCALE = 0.54;

export const PinView = memo(function PinView({ pin, display }: PinViewProps): ReactElement {
  return (
    <View aria-hidden style={[styles.pin, display === "labelAbove" && styles.reversed]}>
      <PinSymbol pin={pin} display={display} />
      {hasLabel(display) && <PinLabel pin={pin} />}
    </View>
  );
});

function PinSymbol({ pin, display }: PinViewProps): ReactElement {
  const { diameter } = PIN_VARIANTS[pin.variant];
  const frame = { minWidth: diameter, height: diameter };
  const fill = { backgroundColor: colors[pin.color] };

  if (display === "dot") {
    return (
      <View style={[styles.centered, frame]}>
        <View style={[styles.dot, fill]} />
      </View>
    );
  }

  if (pin.variant === "location") {
    return (
      <View style={[styles.centered, styles.locationHalo, frame]}>
        <View style={[styles.disc, styles.locationDot, fill]} />
      </View>
    );
  }

  return (
    <View
      style={[
        styles.centered,
        styles.disc,
        pin.variant === "amenity" && styles.square,
        frame,
        fill,
      ]}
    >
      {pin.icon && (
        <Icon icon={pin.icon} size={Math.round(diameter * ICON_SCALE)} color="textInverse" />
      )}
      {pin.text ? (
        <Text
          variant="labelSmall"
          color="textInverse"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.text}
        >
          {pin.text}
        </Text>
      ) : null}
    </View>
  );
}

function PinLabel({ pin }: { pin: MapPin }): ReactElement | null {
  if (!pin.label) return null;
  const text = (
    <Text
      variant="labelTiny"
      color={pin.color}
      align="center"
      numberOfLines={getLabelLineCount(pin.label)}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={styles.label}
    >
      {pin.label}
    </Text>
  );

  // Text takes one shadow only, which is too faint a halo over water; stacked copies strengthen it.
  return (
    <View style={styles.labelFrame}>
      <View style={StyleSheet.absoluteFill}>{text}</View>
      <View style={StyleSheet.absoluteFill}>{text}</View>
      {text}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { flex: 1, alignItems: "center" },
  reversed: { flexDirection: "column-reverse" },
  centered: { alignItems: "center", justifyContent: "center" },
  disc: {
    ...shadows.control,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  square: { borderRadius: radii.small, borderWidth: 1.5 },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  locationHalo: { borderRadius: radii.pill, backgroundColor: applyOpacity(colors.accent, 0.2) },
  locationDot: { width: 20, height: 20, borderWidth: 3 },
  text: { paddingHorizontal: 5 },
  labelFrame: { alignSelf: "stretch" },
  label: {
    textShadowColor: colors.surface,
    textShadowRadius: 2.5,
    textShadowOffset: { width: 0, height: 0 },
  },
});
