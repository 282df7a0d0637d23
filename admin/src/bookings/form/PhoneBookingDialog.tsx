import { Store } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/Dialog";
import { EmptyState } from "@/components/EmptyState";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useLocale } from "@/hooks/useLocale";
import type { BookingCatalogue } from "./CatalogueLoader";
import { getDefaultChoice, listOfferKinds, listOffers } from "./offers";
import { PhoneBookingForm } from "./PhoneBookingForm";

interface PhoneBookingDialogProps {
  catalogue: BookingCatalogue;
  onClose: () => void;
}

export function PhoneBookingDialog({ catalogue, onClose }: PhoneBookingDialogProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const publishedEvents = catalogue.events
    .filter(event => !event.archivedAt)
    .map(event => ({ ...event, title: event.title[locale] }));
  const offers = listOffers(useCurrentMember().venues, publishedEvents);
  const [firstKind] = listOfferKinds(offers);
  if (!firstKind) {
    return (
      <Dialog title={t("bookings.create.title")} size="lg" onClose={onClose}>
        <EmptyState
          icon={Store}
          title={t("bookings.create.emptyTitle")}
          description={t("bookings.create.emptyDescription")}
        />
      </Dialog>
    );
  }
  return (
    <PhoneBookingForm
      catalogue={catalogue}
      offers={offers}
      initialChoice={getDefaultChoice(firstKind, offers)}
      onClose={onClose}
    />
  );
}
