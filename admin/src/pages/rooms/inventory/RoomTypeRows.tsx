import { Anchor, Text } from "@mantine/core";
import type { RoomInventory } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { getRoomTypesPath } from "@/core/paths";
import type { DateRange } from "@/domain/dates";
import { useFormatters } from "@/hooks/useFormatters";
import { useLocale } from "@/hooks/useLocale";
import classes from "./InventoryGrid.module.css";
import { NightButton } from "./NightButton";
import { useDragSelection } from "./useDragSelection";

interface RoomTypeRowsProps {
  venueId: string;
  row: RoomInventory;
  today: string;
  onSelect: (range: DateRange) => void;
}

export function RoomTypeRows({ venueId, row, today, onSelect }: RoomTypeRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const name = row.name[useLocale()];
  const getSelectionProps = useDragSelection(onSelect);
  return (
    <tbody>
      <tr>
        <th scope="rowgroup" colSpan={row.nights.length + 1} className={classes.groupHeader}>
          <div className={classes.groupTitle}>
            <Anchor
              component={Link}
              to={`${getRoomTypesPath(venueId)}/${row.roomTypeId}`}
              c="inherit"
              fw={600}
            >
              {name}
            </Anchor>
            <Text size="xs" c="dimmed">
              {t("rooms.grid.standardRate", { rate: formatPrice(row.nightlyRate) })}
            </Text>
          </div>
        </th>
      </tr>
      <tr>
        <th scope="row" className={classes.rowHeader}>
          <div className={classes.lines}>
            <span>{t("rooms.grid.free")}</span>
            <span>{t("rooms.grid.booked")}</span>
            <span>{t("rooms.grid.rate")}</span>
          </div>
        </th>
        {row.nights.map(night => (
          <td key={night.date}>
            <NightButton
              roomTypeName={name}
              night={night}
              disabled={night.date < today}
              {...getSelectionProps(night.date)}
            />
          </td>
        ))}
      </tr>
    </tbody>
  );
}
