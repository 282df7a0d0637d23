import type { CurrentMember } from "@meltem/api-client";
import { createContext, use } from "react";

export const CurrentMemberContext = createContext<CurrentMember | null>(null);

export function useCurrentMember(): CurrentMember {
  const member = use(CurrentMemberContext);
  if (!member) throw new Error("useCurrentMember must be called inside SessionGate");
  return member;
}
