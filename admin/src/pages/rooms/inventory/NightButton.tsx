import { UnstyledButton } from "@mantine/core";
import type { RoomInventoryNight } from "@meltem/api-client";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/hooks/useFormatters";
import classes from "./InventoryGrid.module.css";
import { getNightStatus } from "./nights";

interface NightButtonProps extends ComponentProps<"button"> {
  roomTypeName: string;
  night: RoomInventoryNight;
}

export function NightButton({
  roomTypeName,
  night,
  ...buttonProps
}: NightButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatShortDate } = useFormatters();
  const { capacity, bookedCount } = night;
  const status = getNightStatus(night);
  const statusLabel = t(`rooms.statuses.${status}`);
  const freeCount = capacity - bookedCount;
  const rate = formatPrice(night.rate);
  return (
    <UnstyledButton
      className={`${classes.lines} ${classes.night}`}
      aria-label={t("rooms.grid.cell", {
        name: roomTypeName,
        date: formatShortDate(night.date),
        status: statusLabel,
        bookedCount,
        capacity,
        rate,
      })}
      {...buttonProps}
    >
      <span className={classes.status} data-status={status}>
        {freeCount > 0 ? freeCount : statusLabel}
      </span>
      <span className={classes.bookedCount}>
        {capacity > 0 ? `${bookedCount} / ${capacity}` : "–"}
      </span>
      <span className={classes.rate} data-dated={night.hasDatedRate}>
        {rate}
      </span>
    </UnstyledButton>
  );
}
