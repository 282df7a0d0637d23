import { Badge, Group, Text } from "@mantine/core";
import type { StaffProgramme } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import { CalendarRange } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CardGrid, CardGridSkeleton } from "@/components/content/CardGrid";
import { ListPage } from "@/components/content/ListPage";
import { CardLink } from "@/components/content/links";
import { getIstanbulDate } from "@/domain/time";
import { useFormatters } from "@/hooks/useFormatters";
import { useLocale } from "@/hooks/useLocale";
import { programmesQuery } from "./programmeQueries";

const STATUS_COLORS = { upcoming: "blue", running: "green", ended: "gray" };

export function ProgrammesPage(): ReactElement {
  const query = useQuery(programmesQuery);
  return (
    <ListPage
      section="programmes"
      icon={CalendarRange}
      query={query}
      skeleton={<CardGridSkeleton />}
      getName={programme => programme.title}
      renderRows={programmes => (
        <CardGrid>
          {programmes.map(programme => (
            <ProgrammeCard key={programme.id} programme={programme} />
          ))}
        </CardGrid>
      )}
    />
  );
}

function ProgrammeCard({ programme }: { programme: StaffProgramme }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDate } = useFormatters();
  const { id, title, photos, startDate, endDate } = programme;
  const status = getProgrammeStatus(programme, getIstanbulDate(new Date()));
  return (
    <CardLink id={id} name={title[locale]} photo={photos[0]} icon={CalendarRange} color="pink">
      <Group justify="space-between" gap="xs">
        <Text size="sm" c="dimmed">
          {formatDate(startDate)} – {formatDate(endDate)}
        </Text>
        <Badge color={STATUS_COLORS[status]}>{t(`programmes.statuses.${status}`)}</Badge>
      </Group>
    </CardLink>
  );
}

function getProgrammeStatus(
  { startDate, endDate }: StaffProgramme,
  today: string,
): keyof typeof STATUS_COLORS {
  if (today < startDate) return "upcoming";
  return today <= endDate ? "running" : "ended";
}
