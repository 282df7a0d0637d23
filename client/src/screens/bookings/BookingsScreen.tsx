import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SignedOutPrompt } from "@/components/SignedOutPrompt";
import { useIsSignedIn } from "@/hooks/session";
import { Screen } from "@/ui/components/Screen";
import { SegmentedControl } from "@/ui/components/SegmentedControl";
import { TitleHeader } from "@/ui/components/TitleHeader";
import { illustrations } from "@/ui/tokens";
import { PastBookings } from "./PastBookings";
import { UpcomingBookings } from "./UpcomingBookings";

type BookingScope = "upcoming" | "past";

const SCOPES: BookingScope[] = ["upcoming", "past"];

export function BookingsScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();
  return <Screen>{isSignedIn ? <VisitorBookings /> : <GuestBookings />}</Screen>;
}

function VisitorBookings(): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<BookingScope>("upcoming");

  return (
    <>
      <TitleHeader title={t("bookings.list.title")}>
        <SegmentedControl
          options={SCOPES.map(value => ({ value, label: t(`bookings.list.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      </TitleHeader>
      {scope === "upcoming" ? <UpcomingBookings /> : <PastBookings />}
    </>
  );
}

function GuestBookings(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <TitleHeader title={t("bookings.list.title")} />
      <SignedOutPrompt
        reason="bookings"
        title={t("bookings.list.signedOutTitle")}
        message={t("bookings.list.signedOutMessage")}
        picture={illustrations.emptyBookings}
      />
    </>
  );
}
