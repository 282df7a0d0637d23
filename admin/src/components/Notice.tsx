import { Alert } from "@mantine/core";
import { CircleAlert, CircleCheck, Info, TriangleAlert } from "lucide-react";
import type { ReactElement, ReactNode } from "react";

const TONES = {
  info: { color: "blue", Icon: Info, role: "note" },
  success: { color: "green", Icon: CircleCheck, role: "status" },
  warning: { color: "yellow", Icon: TriangleAlert, role: "alert" },
  error: { color: "red", Icon: CircleAlert, role: "alert" },
};

interface NoticeProps {
  tone: keyof typeof TONES;
  title?: string;
  children: ReactNode;
}

export function Notice({ tone, title, children }: NoticeProps): ReactElement {
  const { color, Icon, role } = TONES[tone];
  return (
    <Alert color={color} icon={<Icon size={20} />} title={title} role={role}>
      {children}
    </Alert>
  );
}
