import { Button, Grid } from "@mantine/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { GridSkeleton } from "@/components/availability/GridSkeleton";
import { VenueAvailabilityPage } from "@/components/availability/VenueAvailabilityPage";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { VENUE_TYPE_STYLES } from "@/components/venueTypeStyles";
import { DaySlotsCard } from "./dates/DaySlotsCard";
import { ExceptionDialog } from "./dates/ExceptionDialog";
import { ExceptionsCard } from "./dates/ExceptionsCard";
import { OutsideBookingsNotice } from "./OutsideBookingsNotice";
import { type ScheduleProps, useScheduleQuery } from "./tableQueries";
import { SetupDialog } from "./weekly/SetupDialog";
import { WeeklyCard } from "./weekly/WeeklyCard";

export function TablesPage(): ReactElement {
  return (
    <VenueAvailabilityPage
      section="tables"
      renderContent={venueId => <RestaurantTables venueId={venueId} />}
    />
  );
}

function RestaurantTables({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useScheduleQuery(venueId);
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  return (
    <QueryView query={query} skeleton={<GridSkeleton />}>
      {schedule => (
        <>
          <OutsideBookingsNotice venueId={venueId} schedule={schedule} />
          {schedule.weekly.length === 0 && schedule.exceptions.length === 0 ? (
            <EmptyState
              {...VENUE_TYPE_STYLES.restaurant}
              title={t("tables.empty.title")}
              description={t("tables.empty.description")}
              action={
                <Button onClick={() => setIsSetupOpen(true)}>{t("tables.setup.title")}</Button>
              }
            />
          ) : (
            <ScheduleCards venueId={venueId} schedule={schedule} />
          )}
          {isSetupOpen && (
            <SetupDialog
              venueId={venueId}
              schedule={schedule}
              onClose={() => setIsSetupOpen(false)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function ScheduleCards(props: ScheduleProps): ReactElement {
  const [editedDate, setEditedDate] = useState<string | null>(null);
  return (
    <>
      <WeeklyCard {...props} />
      <Grid>
        <Grid.Col span={{ base: 12, lg: 7.5 }}>
          <DaySlotsCard venueId={props.venueId} onEdit={setEditedDate} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4.5 }}>
          <ExceptionsCard {...props} onEdit={setEditedDate} />
        </Grid.Col>
      </Grid>
      {editedDate && (
        <ExceptionDialog {...props} initialDate={editedDate} onClose={() => setEditedDate(null)} />
      )}
    </>
  );
}
