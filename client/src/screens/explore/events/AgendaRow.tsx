import type { Programme } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { match } from "ts-pattern";
import { EventRow } from "@/components/event/EventRow";
import type { AgendaItem } from "@/domain/events/agenda";
import type { EventListing } from "@/domain/events/listings";
import { getIstanbulTime, type IsoDate } from "@/domain/time";
import { useFormatters } from "@/hooks/formatters";
import { useNow } from "@/hooks/useNow";
import { Card } from "@/ui/components/Card";
import { Icon } from "@/ui/components/Icon";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { layout, sizes, spacing } from "@/ui/tokens";

type AgendaRowProps = { item: AgendaItem; isFirst: boolean };

export function AgendaRow({ item, isFirst }: AgendaRowProps): ReactElement {
  const { t } = useTranslation();

  return match(item)
    .with({ type: "day" }, ({ date, programmes }) => (
      <DayHeading date={date} programmes={programmes} isFirst={isFirst} />
    ))
    .with({ type: "kidsHeading" }, () => (
      <Text role="heading" variant="labelSmall" color="textSecondary" style={styles.kidsHeading}>
        {t("events.agenda.forChildren")}
      </Text>
    ))
    .with({ type: "event" }, ({ listing }) => <AgendaEventCard listing={listing} />)
    .exhaustive();
}

type DayHeadingProps = { date: IsoDate; programmes: Programme[]; isFirst: boolean };

function DayHeading({ date, programmes, isFirst }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatters();
  const now = useNow();

  return (
    <View style={[styles.day, !isFirst && styles.laterDay]}>
      <Text role="heading" variant="heading">
        {formatRelativeDate(date, now)}
      </Text>
      {programmes.map(({ id, title }) => (
        <Touchable
          key={id}
          aria-label={joinLabels(t("events.programme.title"), title)}
          onPress={() => navigation.navigate("Programme", { programmeId: id })}
          style={styles.programme}
        >
          <Icon icon={Sparkles} size={sizes.iconSmall} color="events" />
          <Text variant="labelSmall" color="events" style={styles.programmeTitle}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

function AgendaEventCard({ listing }: { listing: EventListing }): ReactElement {
  const { formatTimeRange } = useFormatters();
  const { sessions } = listing;
  const times = sessions.map(({ startsAt, endsAt }) =>
    sessions.length === 1 ? formatTimeRange(startsAt, endsAt) : getIstanbulTime(startsAt),
  );

  return (
    <Card padded={false} style={styles.card}>
      <EventRow listing={listing} timeLabel={times.join(", ")} style={styles.event} />
    </Card>
  );
}

const styles = StyleSheet.create({
  day: {
    ...layout.wrap,
    rowGap: 0,
    alignContent: "center",
    justifyContent: "space-between",
    minHeight: sizes.touchTarget,
  },
  laterDay: { marginTop: spacing.md },
  programme: { ...layout.row, gap: spacing.xs, flexShrink: 1, minHeight: sizes.touchTarget },
  programmeTitle: { flexShrink: 1 },
  kidsHeading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  card: { marginBottom: spacing.sm },
  event: { padding: spacing.md },
});
