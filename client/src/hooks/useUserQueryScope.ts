import type { QueryKey } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { sessionAtom } from "@/state/session";

interface UserQueryScope {
  queryKey: QueryKey;
  enabled: boolean;
}

/** Options for a query of private data: keyed by session, and disabled while signed out. */
export function useUserQueryScope(...keyParts: unknown[]): UserQueryScope {
  const session = useAtomValue(sessionAtom);
  return { queryKey: ["user", session?.id, ...keyParts], enabled: session !== null };
}
