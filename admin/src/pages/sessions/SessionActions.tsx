import { ActionIcon, Menu } from "@mantine/core";
import { Ban, ClipboardList, Ellipsis, Pencil, Trash2 } from "lucide-react";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { getDayBookingsPath } from "@/core/paths";
import { useFormatters } from "@/hooks/useFormatters";
import { CancelSessionDialog } from "./CancelSessionDialog";
import { DeleteSessionDialog } from "./DeleteSessionDialog";
import { EditSessionDialog } from "./EditSessionDialog";
import type { SessionProps } from "./SessionProps";
import { isSessionActive } from "./sessionStatus";

export function SessionActions({ event, session }: SessionProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const menuButtonRef = useRef<HTMLButtonElement>(null);
  const [dialog, setDialog] = useState<"edit" | "cancel" | "delete" | null>(null);
  const name = `${formatShortDate(session.date)} ${session.startTime}`;
  const isActive = isSessionActive(session, new Date());
  const dialogProps = { event, session, onClose: () => setDialog(null) };

  /** A dialog returns the focus to its opener, which a menu item does not outlive. */
  function openMenuDialog(nextDialog: "cancel" | "delete"): void {
    menuButtonRef.current?.focus();
    setDialog(nextDialog);
  }

  return (
    <>
      {isActive && (
        <ActionIcon aria-label={t("content.edit", { name })} onClick={() => setDialog("edit")}>
          <Pencil size={18} />
        </ActionIcon>
      )}
      <Menu
        position="bottom-end"
        portalProps={{ target: "main" }}
        returnFocus={dialog === null}
        withInitialFocusPlaceholder={false}
      >
        <Menu.Target>
          <ActionIcon ref={menuButtonRef} aria-label={t("sessions.moreActions", { name })}>
            <Ellipsis size={18} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            component={Link}
            to={getDayBookingsPath(event.venueId, event.kind, session.date)}
            leftSection={<ClipboardList size={18} />}
          >
            {t("availability.viewBookings")}
          </Menu.Item>
          {isActive && (
            <Menu.Item leftSection={<Ban size={18} />} onClick={() => openMenuDialog("cancel")}>
              {t("sessions.cancel.action")}
            </Menu.Item>
          )}
          <Menu.Item
            color="red"
            leftSection={<Trash2 size={18} />}
            onClick={() => openMenuDialog("delete")}
          >
            {t("content.delete.action")}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {dialog === "edit" && <EditSessionDialog {...dialogProps} />}
      {dialog === "cancel" && <CancelSessionDialog {...dialogProps} />}
      {dialog === "delete" && (
        <DeleteSessionDialog
          {...dialogProps}
          onCancelSession={isActive ? () => setDialog("cancel") : undefined}
        />
      )}
    </>
  );
}
