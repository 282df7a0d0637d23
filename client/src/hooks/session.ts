import { signOut } from "@meltem/api-client";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { requestSessionToken } from "@/services/requestSessionToken";
import { createSession, sessionAtom } from "@/state/session";
import { useLocale } from "./useLocale";
import { useServices } from "./useServices";

export function useIsSignedIn(): boolean {
  return useAtomValue(sessionAtom) !== null;
}

/** Takes the email address. If the visitor closes the sign-in page, it succeeds without a session. */
export function useSignInMutation(): UseMutationResult<void, Error, string> {
  const { apiUrl } = useServices();
  const locale = useLocale();
  const setSession = useSetAtom(sessionAtom);

  return useMutation({
    mutationFn: async email => {
      const token = await requestSessionToken({ apiUrl, email, locale });
      if (token) setSession(await createSession(token));
    },
  });
}

/** Signs out on the phone even if the server cannot be reached to revoke the token. */
export function useSignOutMutation(): UseMutationResult<unknown, Error, void> {
  const setSession = useSetAtom(sessionAtom);
  return useMutation({ mutationFn: () => signOut(), onSettled: () => setSession(null) });
}
