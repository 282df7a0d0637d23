import { ThemeIcon } from "@mantine/core";
import type { BookingKind } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KIND_STYLES } from "./bookingKinds";

export function BookingKindIcon({ kind }: { kind: BookingKind }): ReactElement {
  const { t } = useTranslation();
  const { icon: Icon, color } = KIND_STYLES[kind];
  return (
    <ThemeIcon color={color} role="img" aria-label={t(`bookings.kinds.${kind}`)}>
      <Icon size={18} />
    </ThemeIcon>
  );
}
