import type { StaffEvent } from "@meltem/api-client";
import { zEventKind } from "@meltem/api-client/zod";
import { Ticket } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchableSelect } from "@/components/SearchableSelect";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useLocale } from "@/hooks/useLocale";
import { useUrlParameters } from "@/hooks/useUrlParameters";

export interface EventSelection {
  events: StaffEvent[];
  event: StaffEvent;
}

/** Sets `?eventId=`. */
export function EventSelect({ events, event }: EventSelection): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { venues } = useCurrentMember();
  const [, updateParameters] = useUrlParameters();

  function toOption({ id, title, venueId }: StaffEvent): { value: string; label: string } {
    const venue = venues.find(candidate => candidate.id === venueId);
    return { value: id, label: venue ? `${title[locale]} · ${venue.name}` : title[locale] };
  }

  return (
    <SearchableSelect
      label={t("sessions.event")}
      flex="3 1 18rem"
      leftSection={<Ticket size={18} />}
      data={zEventKind.options.map(kind => ({
        group: t(`catalogue.eventKinds.${kind}`),
        items: events.filter(candidate => candidate.kind === kind).map(toOption),
      }))}
      maxDropdownHeight={360}
      value={event.id}
      onChange={eventId => updateParameters({ eventId })}
    />
  );
}
