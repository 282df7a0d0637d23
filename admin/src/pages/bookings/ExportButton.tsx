import { Button } from "@mantine/core";
import { exportBookings } from "@meltem/api-client";
import { useMutation } from "@tanstack/react-query";
import { Download } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getIstanbulDate } from "@/domain/time";
import type { BookingListQuery } from "./bookingFilters";

const EXPORT_TIMEOUT_MS = 60_000;
const BYTE_ORDER_MARK = "\uFEFF";

export function ExportButton({ query }: { query: BookingListQuery }): ReactElement {
  const { t } = useTranslation();
  const download = useMutation({
    mutationFn: () =>
      downloadCsv(query, t("bookings.export.fileName", { date: getIstanbulDate(new Date()) })),
  });
  return (
    <Button
      variant="default"
      leftSection={<Download size={18} />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      {t("bookings.export.action")}
    </Button>
  );
}

async function downloadCsv(query: BookingListQuery, fileName: string): Promise<void> {
  // With a responseType of text or blob, axios would leave the JSON of an error unparsed.
  const { data } = await exportBookings({
    query,
    responseType: undefined,
    timeout: EXPORT_TIMEOUT_MS,
  });
  // Decoding drops the byte order mark, without which Excel misreads Turkish letters.
  const file = new Blob([BYTE_ORDER_MARK, data], { type: "text/csv" });
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
