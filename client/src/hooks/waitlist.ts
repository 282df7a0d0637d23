import {
  type CreateWaitlistEntryRequest,
  createWaitlistEntry,
  deleteWaitlistEntry,
  listWaitlistEntries,
  type WaitlistEntry,
} from "@meltem/api-client";
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showToast } from "@/ui/showToast";
import { useShowErrorToast } from "./useShowErrorToast";
import { useUserQueryScope } from "./useUserQueryScope";

export function useWaitlistQuery(): UseQueryResult<WaitlistEntry[]> {
  return useQuery({
    ...useUserQueryScope("waitlist"),
    queryFn: async () => (await listWaitlistEntries()).data,
  });
}

function useWaitlistMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<unknown>,
  successMessage: string,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  const showErrorToast = useShowErrorToast();
  const { queryKey } = useUserQueryScope("waitlist");

  return useMutation({
    mutationKey: queryKey,
    mutationFn: sendRequest,
    onSuccess: () => {
      showToast({ message: successMessage });
      return queryClient.invalidateQueries({ queryKey });
    },
    onError: showErrorToast,
  });
}

export function useJoinWaitlistMutation(): UseMutationResult<
  unknown,
  Error,
  CreateWaitlistEntryRequest
> {
  const { t } = useTranslation();
  return useWaitlistMutation(
    body => createWaitlistEntry({ body }),
    t("notifications.waitlist.joined"),
  );
}

/** Takes the entry's id. */
export function useLeaveWaitlistMutation(): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  return useWaitlistMutation(
    id => deleteWaitlistEntry({ path: { id } }),
    t("notifications.waitlist.left"),
  );
}
