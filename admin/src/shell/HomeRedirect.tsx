import type { ReactElement } from "react";
import { Navigate } from "react-router";
import { useCurrentMember } from "@/hooks/useCurrentMember";

export function HomeRedirect(): ReactElement {
  const { role } = useCurrentMember();
  return <Navigate replace to={role === "door" ? "/check-in" : "/today"} />;
}
