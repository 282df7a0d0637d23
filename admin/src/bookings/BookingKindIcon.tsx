import { ThemeIcon } from "@mantine/core";
import type { BookingKind } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BOOKING_KIND_STYLES } from "@/components/bookingKindStyles";

export function BookingKindIcon({ kind }: { kind: BookingKind }): ReactElement {
  const { t } = useTranslation();
  const { icon: Icon, color } = BOOKING_KIND_STYLES[kind];
  return (
    <ThemeIcon color={color} role="img" aria-label={t(`bookings.kinds.${kind}`)}>
      <Icon size={18} />
    </ThemeIcon>
  );
}
