import {
  type Account,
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
