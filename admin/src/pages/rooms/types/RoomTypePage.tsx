import {
  archiveRoomType,
  deleteRoomType,
  restoreRoomType,
  type StaffRoomType,
} from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import { CalendarRange } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContentActions } from "@/components/content/ContentActions";
import { EditorPage } from "@/components/content/EditorPage";
import { NextStepNotice } from "@/components/content/NextStepNotice";
import { Notice } from "@/components/Notice";
import { getRoomsPath, getRoomTypesPath } from "@/core/paths";
import { useLocale } from "@/hooks/useLocale";
import { expiringAllotmentsQuery } from "@/queries/allotmentQueries";
import { useRoomTypesQuery } from "../roomQueries";
import { useHotel } from "./HotelGate";
import { RoomTypeForm } from "./RoomTypeForm";

export function RoomTypePage(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const hotel = useHotel();
  const query = useRoomTypesQuery(hotel.id);
  return (
    <EditorPage
      query={query}
      sectionTitle={t("rooms.types.title")}
      newTitle={t("rooms.types.new")}
      getTitle={roomType => roomType.name[locale]}
      renderActions={({ id, name, archivedAt }) => (
        <ContentActions
          name={name[locale]}
          listPath={getRoomTypesPath(hotel.id)}
          deleteWarning={t("rooms.types.deleteWarning")}
          deleteRow={() => deleteRoomType({ path: { id } })}
          archiving={{
            isArchived: archivedAt !== null,
            archiveRow: () => archiveRoomType({ path: { id } }),
            restoreRow: () => restoreRoomType({ path: { id } }),
          }}
        />
      )}
      renderForm={roomType => (
        <>
          {roomType && <RoomTypeNotice roomType={roomType} />}
          <RoomTypeForm venueId={hotel.id} roomType={roomType} />
        </>
      )}
    />
  );
}

function RoomTypeNotice({ roomType }: { roomType: StaffRoomType }): ReactNode {
  const { t } = useTranslation();
  const { data: allotments = [] } = useQuery(expiringAllotmentsQuery);
  const isMissingAllotment = allotments.some(
    ({ roomTypeId, lastDate }) => roomTypeId === roomType.id && lastDate === null,
  );
  if (roomType.archivedAt) return <Notice tone="warning">{t("content.archive.notice")}</Notice>;
  if (!isMissingAllotment) return null;
  return (
    <NextStepNotice
      icon={CalendarRange}
      title={t("rooms.types.nextStep")}
      description={t("rooms.notOnSale.description")}
      actionLabel={t("rooms.types.openGrid")}
      path={getRoomsPath(roomType.venueId)}
    />
  );
}
