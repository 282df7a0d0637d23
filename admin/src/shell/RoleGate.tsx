import type { StaffRole } from "@meltem/api-client";
import type { ReactElement } from "react";
import { Outlet } from "react-router";
import { UnavailablePage } from "@/components/UnavailablePage";
import { hasMinimumRole } from "@/domain/roles";
import { useCurrentMember } from "@/hooks/useCurrentMember";

/** Explains a refusal in advance. The server is what enforces it. */
export function RoleGate({ minimumRole }: { minimumRole: StaffRole }): ReactElement {
  const { role } = useCurrentMember();
  return hasMinimumRole(role, minimumRole) ? <Outlet /> : <UnavailablePage reason="forbidden" />;
}
