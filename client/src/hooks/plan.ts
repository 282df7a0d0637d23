import { getPlan, type PlanDay, savePlan } from "@meltem/api-client";
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { toSaveItem } from "@/domain/plan/items";
import { isRetryableError } from "@/services/ApiError";
import { useUserQueryScope } from "./useUserQueryScope";

/** Every saved day from yesterday on. */
export function usePlanQuery(): UseQueryResult<PlanDay[]> {
  return useQuery({
    ...useUserQueryScope("plan"),
    queryFn: async ({ signal }) => (await getPlan({ signal })).data,
  });
}

/** Returns a function that caches a day which the server has just saved. */
export function useStorePlanDay(): (day: PlanDay) => void {
  const queryClient = useQueryClient();
  const { queryKey } = useUserQueryScope("plan");

  return savedDay =>
    queryClient.setQueryData<PlanDay[]>(
      queryKey,
      days => days && [...days.filter(day => day.date !== savedDay.date), savedDay],
    );
}

/** Takes the day's new items with the version that they were based on. */
export function useSavePlanMutation(): UseMutationResult<PlanDay, Error, PlanDay> {
  const queryClient = useQueryClient();
  const { queryKey } = useUserQueryScope("plan");
  const storePlanDay = useStorePlanDay();

  return useMutation({
    mutationKey: queryKey,
    mutationFn: async day =>
      (await savePlan({ body: { ...day, items: day.items.map(toSaveItem) } })).data,
    onSuccess: async day => {
      // A refetch that started before the save would bring back the previous version.
      await queryClient.cancelQueries({ queryKey });
      storePlanDay(day);
      notificationAsync(NotificationFeedbackType.Success);
    },
    onError: async error => {
      // A refusal means that the cached day is out of date.
      if (!isRetryableError(error)) await queryClient.invalidateQueries({ queryKey });
    },
  });
}
