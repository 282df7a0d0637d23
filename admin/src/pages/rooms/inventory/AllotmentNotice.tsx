import { Button } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionNotice } from "@/components/ActionNotice";
import type { DateRange } from "@/domain/dates";
import { useFormatters } from "@/hooks/useFormatters";
import { useLocale } from "@/hooks/useLocale";
import { expiringAllotmentsQuery } from "@/queries/allotmentQueries";
import { getProposedRange } from "./nights";

interface AllotmentNoticeProps {
  roomTypeId: string;
  today: string;
  onEdit: (range: DateRange) => void;
}

/** Shown while the room type's allotment is missing or running out. */
export function AllotmentNotice({ roomTypeId, today, onEdit }: AllotmentNoticeProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDate } = useFormatters();
  const { data: allotments } = useQuery(expiringAllotmentsQuery);
  const allotment = allotments?.find(candidate => candidate.roomTypeId === roomTypeId);
  if (!allotment) return null;

  const { name, lastDate } = allotment;
  const status = lastDate ? "expiring" : "notOnSale";
  return (
    <ActionNotice
      title={t(`rooms.${status}.title`, {
        name: name[locale],
        date: lastDate && formatDate(lastDate),
      })}
      description={t(`rooms.${status}.description`)}
      action={
        <Button variant="default" onClick={() => onEdit(getProposedRange(lastDate, today))}>
          {t(`rooms.${status}.action`)}
        </Button>
      }
    />
  );
}
