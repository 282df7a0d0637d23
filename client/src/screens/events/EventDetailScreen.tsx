import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryState } from "@/components/QueryState";
import { useEventQuery } from "@/hooks/catalogue";
import { HeroScreen } from "@/ui/components/HeroScreen";
import { Skeleton } from "@/ui/components/Skeleton";
import { TextPair } from "@/ui/components/TextPair";

/** With `bookingId`, the screen changes that booking. */
type EventDetailScreenProps = StaticScreenProps<{
  eventId: string;
  sessionId?: string;
  bookingId?: string;
}>;

export function EventDetailScreen({ route }: EventDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useEventQuery(route.params.eventId);

  return (
    <HeroScreen
      title={query.data?.title ?? ""}
      backLabel={t("common.back")}
      onBack={navigation.goBack}
      photos={[]}
    >
      <QueryState query={query} skeleton={<Skeleton />}>
        {event => <TextPair variant="title" title={event.title} subtitle={event.description} />}
      </QueryState>
    </HeroScreen>
  );
}
