import { Drawer } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { QueryView } from "@/components/QueryView";
import { useUrlParameters } from "@/hooks/useUrlParameters";
import { createBookingQuery } from "../bookingQueries";
import { ActionDialog, type DialogAction } from "./ActionDialog";
import { BookingActionBar } from "./BookingActionBar";
import classes from "./BookingDrawer.module.css";
import { BookingFacts } from "./BookingFacts";
import { BookingHeading } from "./BookingHeading";
import { BookingHistory } from "./BookingHistory";
import { RequestPanel } from "./RequestPanel";

/** Shows the booking that `?bookingId=` names. */
export function BookingDrawer(): ReactElement {
  const { t } = useTranslation();
  const [parameters, updateParameters] = useUrlParameters();
  const bookingId = z.uuid().safeParse(parameters.bookingId).data;
  const isOpen = bookingId !== undefined;
  const [dialogAction, setDialogAction] = useState<DialogAction | null>(null);
  if (!isOpen && dialogAction) setDialogAction(null);
  // The last booking stays in view while the drawer slides out.
  const [visibleId, setVisibleId] = useState("");
  if (isOpen && bookingId !== visibleId) setVisibleId(bookingId);
  const query = useQuery({ ...createBookingQuery(visibleId), enabled: isOpen });

  return (
    <Drawer
      opened={isOpen}
      title={t("bookings.fields.booking")}
      position="right"
      size={540}
      padding="lg"
      classNames={{ content: classes.content, header: classes.header, body: classes.body }}
      closeOnEscape={!dialogAction}
      onClose={() => updateParameters({ bookingId: null })}
    >
      <QueryView query={query}>
        {booking => (
          <>
            <BookingHeading booking={booking} />
            <RequestPanel booking={booking} onDecline={setDialogAction} />
            <BookingFacts booking={booking} />
            <BookingHistory entries={booking.history} />
            {dialogAction && (
              <ActionDialog
                action={dialogAction}
                booking={booking}
                onClose={() => setDialogAction(null)}
              />
            )}
          </>
        )}
      </QueryView>
      {query.data && <BookingActionBar booking={query.data} onOpenDialog={setDialogAction} />}
    </Drawer>
  );
}
