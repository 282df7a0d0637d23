import type { StaffEvent, StaffEventSession } from "@meltem/api-client";

export interface SessionProps {
  event: StaffEvent;
  session: StaffEventSession;
}

export interface SessionDialogProps extends SessionProps {
  onClose: () => void;
}
