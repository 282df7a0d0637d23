import type { Programme } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { isDateInSpan } from "@/domain/events/sessions";
import { getIstanbulDate } from "@/domain/time";
import { useFormatters } from "@/hooks/formatters";
import { useNow } from "@/hooks/useNow";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Badge } from "@/ui/components/Badge";
import { Card } from "@/ui/components/Card";
import { Picture } from "@/ui/components/Picture";
import { Scrim } from "@/ui/components/Scrim";
import { Text } from "@/ui/components/Text";
import { useFontScale } from "@/ui/hooks/useFontScale";
import { joinLabels } from "@/ui/joinLabels";
import { spacing } from "@/ui/tokens";

type ProgrammeCardProps = { programme: Programme; style?: StyleProp<ViewStyle> };

/** Points. It grows with the text, which must stay on the dark part of the scrim. */
const COVER_MIN_HEIGHT = 148;

export function ProgrammeCard({ programme, style }: ProgrammeCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fontScale = useFontScale();
  const resolvePhoto = useResolvePhoto();
  const dates = useFormatters().formatDateRange(programme.startDate, programme.endDate);
  const isCurrent = isDateInSpan(getIstanbulDate(useNow()), programme);
  const statusLabel = isCurrent ? t("events.programme.current") : undefined;

  return (
    <Card
      padded={false}
      aria-label={joinLabels(programme.title, dates, statusLabel)}
      onPress={() => navigation.navigate("Programme", { programmeId: programme.id })}
      style={style}
    >
      <Picture
        {...resolvePhoto(programme.photos[0])}
        style={[styles.cover, { minHeight: COVER_MIN_HEIGHT * fontScale }]}
      >
        <Scrim edge="bottom" height="85%" />
        {statusLabel && <Badge label={statusLabel} tone="success" variant="surface" />}
        <View style={styles.text}>
          <Text variant="titleSmall" color="textInverse">
            {programme.title}
          </Text>
          <Text variant="labelSmall" color="textInverse">
            {dates}
          </Text>
        </View>
      </Picture>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, gap: spacing.xl, padding: spacing.md },
  text: { marginTop: "auto", paddingHorizontal: spacing.xs },
});
