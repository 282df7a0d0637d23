import {
  type CreateEnquiryRequest,
  createEnquiry,
  type Enquiry,
  listEnquiries,
} from "@meltem/api-client";
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useIdempotencyKeys } from "./useIdempotencyKeys";
import { useUserQueryScope } from "./useUserQueryScope";

/** Newest first. */
export function useEnquiriesQuery(): UseQueryResult<Enquiry[]> {
  const scope = useUserQueryScope("enquiries");
  return useQuery({ ...scope, queryFn: async () => (await listEnquiries()).data });
}

/** A retry of the same enquiry keeps its idempotency key, so the server stores it once. */
export function useCreateEnquiryMutation(): UseMutationResult<
  Enquiry,
  Error,
  CreateEnquiryRequest
> {
  const queryClient = useQueryClient();
  const { queryKey } = useUserQueryScope("enquiries");
  const { getKey } = useIdempotencyKeys();

  return useMutation({
    mutationKey: queryKey,
    mutationFn: async body =>
      (await createEnquiry({ body, headers: { "Idempotency-Key": getKey(body) } })).data,
    onSuccess: enquiry => {
      queryClient.setQueryData<Enquiry[]>(queryKey, (enquiries = []) => [
        enquiry,
        ...enquiries.filter(({ id }) => id !== enquiry.id),
      ]);
      queryClient.invalidateQueries({ queryKey });
      notificationAsync(NotificationFeedbackType.Success);
    },
  });
}
