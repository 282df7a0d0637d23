import { Button, Card, Group, Text, UnstyledButton } from "@mantine/core";
import type { StaffEnquiryPage } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/hooks/useFormatters";
import { useUrlParameters } from "@/hooks/useUrlParameters";
import classes from "./Enquiries.module.css";
import { EnquiryStatusBadge } from "./EnquiryStatusBadge";

interface EnquiryListProps {
  enquiryPage: StaffEnquiryPage;
  /** 1-based. */
  pageNumber: number;
  selectedId: string | undefined;
}

export function EnquiryList({
  enquiryPage,
  pageNumber,
  selectedId,
}: EnquiryListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [, updateParameters] = useUrlParameters();
  const pageCount = Math.ceil(enquiryPage.totalCount / enquiryPage.pageSize);

  /** On a phone the page itself scrolls, and the new content starts at its top. */
  function showContent(changes: Record<string, string>): void {
    updateParameters(changes);
    window.scrollTo({ top: 0 });
  }

  return (
    <>
      <Card padding={0}>
        <ul key={pageNumber} className={classes.list} aria-label={t("shell.sections.enquiries")}>
          {enquiryPage.items.map(({ id, name, status, venueName, message, createdAt }) => (
            <li key={id}>
              <UnstyledButton
                className={classes.item}
                aria-current={id === selectedId}
                onClick={() => showContent({ enquiryId: id })}
              >
                <Group justify="space-between" wrap="nowrap" gap="xs">
                  <Text size="sm" fw={600} truncate>
                    {name}
                  </Text>
                  <EnquiryStatusBadge status={status} />
                </Group>
                <Text size="xs" c="dimmed">
                  {venueName} · {formatDateTime(createdAt)}
                </Text>
                <Text size="sm" lineClamp={2} mt={4}>
                  {message}
                </Text>
              </UnstyledButton>
            </li>
          ))}
        </ul>
      </Card>
      {pageCount > 1 && (
        <Group justify="space-between" fz="sm" gap="xs">
          <Button
            variant="default"
            disabled={pageNumber === 1}
            onClick={() => showContent({ page: String(pageNumber - 1) })}
          >
            {t("enquiries.previousPage")}
          </Button>
          {t("enquiries.page", { pageNumber, pageCount })}
          <Button
            variant="default"
            disabled={pageNumber >= pageCount}
            onClick={() => showContent({ page: String(pageNumber + 1) })}
          >
            {t("enquiries.nextPage")}
          </Button>
        </Group>
      )}
    </>
  );
}
