import type { Booking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { BookingStatusBadge } from "@/components/booking/BookingStatusBadge";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Picture } from "@/ui/components/Picture";
import { Scrim } from "@/ui/components/Scrim";
import { Text } from "@/ui/components/Text";
import { useIsWindowShort } from "@/ui/hooks/useIsWindowShort";
import { applyOpacity, colors, layout, radii, spacing } from "@/ui/tokens";
import { BookingCode } from "./BookingCode";
import { TicketFacts } from "./TicketFacts";

const NOTCH_RADIUS = 11;

/** Its notches are drawn in the page colour, so it belongs on the grey page. */
export function BookingTicket({ booking }: { booking: Booking }): ReactElement {
  const resolvePhoto = useResolvePhoto();
  const isWindowShort = useIsWindowShort();

  return (
    <View style={styles.ticket}>
      <Picture {...resolvePhoto(booking.photo ?? undefined)}>
        <Scrim edge="bottom" height="100%" />
        <View style={[styles.caption, isWindowShort && styles.shortCaption]}>
          <Text role="heading" variant="title" color="textInverse" style={layout.wrapStart}>
            {booking.title}
          </Text>
          <BookingStatusBadge status={booking.status} />
        </View>
      </Picture>
      <TicketFacts booking={booking} />
      <Perforation />
      <BookingCode booking={booking} />
    </View>
  );
}

// iOS cannot draw a dashed border on one side of a view.
function Perforation(): ReactElement {
  return (
    <Svg aria-hidden width="100%" height={2 * NOTCH_RADIUS}>
      <Line
        x1={0}
        x2="100%"
        y1={NOTCH_RADIUS}
        y2={NOTCH_RADIUS}
        stroke={colors.border}
        strokeWidth={1.5}
        strokeDasharray="6 4"
      />
      <Circle cx={0} cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={colors.page} />
      <Circle cx="100%" cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={colors.page} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ticket: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.surface },
  caption: {
    ...layout.wrap,
    // Beside a long title the badge wraps upwards, so the title stays on the darkest part.
    flexWrap: "wrap-reverse",
    paddingHorizontal: spacing.lg,
    paddingTop: 80,
    paddingBottom: spacing.md,
  },
  // The title then reaches above the dark part of the scrim.
  shortCaption: { paddingTop: spacing.lg, backgroundColor: applyOpacity(colors.scrim, 0.3) },
});
