import type { Enquiry } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinFacts } from "@/domain/joinFacts";
import { getIstanbulDate } from "@/domain/time";
import { useVenueQuery } from "@/hooks/catalogue";
import { useFormatters } from "@/hooks/formatters";
import { useOpenVenue } from "@/hooks/navigation";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Badge } from "@/ui/components/Badge";
import { Card } from "@/ui/components/Card";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { TextPair } from "@/ui/components/TextPair";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { colors, layout, radii, spacing } from "@/ui/tokens";

export function EnquiryCard({ enquiry }: { enquiry: Enquiry }): ReactElement {
  const { t } = useTranslation();
  const openVenue = useOpenVenue();
  const resolvePhoto = useResolvePhoto();
  const { formatDateWithYear } = useFormatters();
  const venue = useVenueQuery(enquiry.venueId).data;
  const { venueName, status, message, answer, answeredAt, createdAt } = enquiry;
  const sentDate = formatDateWithYear(getIstanbulDate(createdAt));
  const statusLabel = t(`living.enquiries.status.${status}`);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinLabels(venueName, sentDate, statusLabel)}
        // A residence that has been archived has no page.
        disabled={!venue}
        onPress={() => venue && openVenue(venue)}
        style={layout.row}
      >
        <Picture {...resolvePhoto(venue?.photos[0])} style={styles.thumbnail} />
        <View style={[layout.fill, layout.wrap]}>
          <TextPair title={venueName} subtitle={sentDate} />
          <Badge label={statusLabel} tone={status === "answered" ? "success" : "warning"} />
        </View>
      </Touchable>
      <Text selectable>{message}</Text>
      {answeredAt && (
        <View style={styles.answer}>
          <Text variant="labelSmall" color="accent">
            {joinFacts(t("living.salesOffice"), formatDateWithYear(getIstanbulDate(answeredAt)))}
          </Text>
          <Text selectable>{answer}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  thumbnail: { width: 48, height: 48, borderRadius: radii.control },
  answer: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
});
