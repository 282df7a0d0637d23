import type { StaffBooking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EraseGuestDialog } from "../actions/EraseGuestDialog";
import { NoShowDialog } from "../actions/NoShowDialog";
import { type ReasonAction, ReasonDialog } from "../actions/ReasonDialog";
import { CatalogueLoader } from "../form/CatalogueLoader";
import { ModifyBookingDialog } from "../form/ModifyBookingDialog";

export type DialogAction = ReasonAction | "modify" | "markNoShow" | "eraseGuest";

interface ActionDialogProps {
  action: DialogAction;
  booking: StaffBooking;
  onClose: () => void;
}

export function ActionDialog({ action, ...dialogProps }: ActionDialogProps): ReactElement {
  const { t } = useTranslation();
  if (action === "markNoShow") return <NoShowDialog {...dialogProps} />;
  if (action === "eraseGuest") return <EraseGuestDialog {...dialogProps} />;
  if (action !== "modify") return <ReasonDialog action={action} {...dialogProps} />;
  return (
    <CatalogueLoader title={t("bookings.modify.title")} onClose={dialogProps.onClose}>
      {catalogue => <ModifyBookingDialog catalogue={catalogue} {...dialogProps} />}
    </CatalogueLoader>
  );
}
