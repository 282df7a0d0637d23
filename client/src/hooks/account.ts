import {
  type Account,
  deleteAccount,
  getAccount,
  type UpdateAccountRequest,
  updateAccount,
} from "@meltem/api-client";
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { sessionAtom } from "@/state/session";
import { useIsOffline } from "./useIsOffline";
import { useLocale } from "./useLocale";
import { useUserQueryScope } from "./useUserQueryScope";

export function useAccountQuery(): UseQueryResult<Account> {
  const scope = useUserQueryScope("account");
  return useQuery({ ...scope, queryFn: async () => (await getAccount()).data });
}

export function useUpdateAccountMutation(): UseMutationResult<
  Account,
  Error,
  UpdateAccountRequest
> {
  const queryClient = useQueryClient();
  const { queryKey } = useUserQueryScope("account");

  return useMutation({
    // The key binds a pending mutation to its session, so its result never reaches the next one.
    mutationKey: queryKey,
    mutationFn: async body => (await updateAccount({ body })).data,
    onSuccess: account => queryClient.setQueryData(queryKey, account),
  });
}

/**
 * Saves the app's language to the account, where it selects the language of mail and push.
 * A failed update is repeated after the account's next refetch.
 */
export function useAccountLocaleSync(): void {
  const locale = useLocale();
  const isOffline = useIsOffline();
  const { data: account, isFetching } = useAccountQuery();
  const { mutate } = useUpdateAccountMutation();
  const needsUpdate =
    !isOffline && !isFetching && account !== undefined && account.locale !== locale;

  useEffect(() => {
    if (needsUpdate) mutate({ locale });
  }, [needsUpdate, locale, mutate]);
}

/** `onDeleted` is a parameter because signing out unmounts the caller, and its `mutate` callbacks. */
export function useDeleteAccountMutation(
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  const setSession = useSetAtom(sessionAtom);

  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: () => {
      notificationAsync(NotificationFeedbackType.Success);
      onDeleted();
      setSession(null);
    },
    // The refetch lists a booking made elsewhere, or gets a 401 if a timed-out deletion succeeded.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: ["user"] });
    },
  });
}
