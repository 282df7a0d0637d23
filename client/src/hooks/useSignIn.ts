import { useMutation } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { useLocale } from "@/hooks/useLocale";
import { useServices } from "@/hooks/useServices";
import {
  openSignInPage,
  requestSessionToken,
  type SignInAttempt,
  subscribeToRedirects,
} from "@/services/signIn";
import { createSession, sessionAtom } from "@/state/session";

interface SignInFlow {
  startSignIn(email: string): void;
  isPending: boolean;
  error: Error | null;
}

export function useSignIn(): SignInFlow {
  const { apiUrl } = useServices();
  const locale = useLocale();
  const setSession = useSetAtom(sessionAtom);

  const tokenMutation = useMutation({
    mutationFn: async (attempt: SignInAttempt) => {
      const token = await requestSessionToken(attempt);
      if (token) setSession(await createSession(token));
    },
  });
  const pageMutation = useMutation({
    mutationFn: (email: string) => openSignInPage({ apiUrl, email, locale }),
    onMutate: () => tokenMutation.reset(),
    onSuccess: attempt => tokenMutation.mutate(attempt),
  });

  // Android reports `dismiss` whenever the app comes to the front, as on the way back from the
  // mail app. The page is then still open in its own task, and the visitor may yet complete it.
  useEffect(() => {
    if (pageMutation.data?.result.type !== "dismiss") return;
    return subscribeToRedirects(pageMutation.data.request, tokenMutation.mutate);
  }, [pageMutation.data, tokenMutation.mutate]);

  return {
    startSignIn: pageMutation.mutate,
    isPending: pageMutation.isPending || tokenMutation.isPending,
    error: pageMutation.error ?? tokenMutation.error,
  };
}
