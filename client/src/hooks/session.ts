import { signOut } from "@meltem/api-client";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { sessionAtom } from "@/state/session";

export function useIsSignedIn(): boolean {
  return useAtomValue(sessionAtom) !== null;
}

/** Signs out on the phone even if the server cannot be reached to revoke the token. */
export function useSignOutMutation(): UseMutationResult<unknown, Error, void> {
  const setSession = useSetAtom(sessionAtom);
  return useMutation({ mutationFn: () => signOut(), onSettled: () => setSession(null) });
}
