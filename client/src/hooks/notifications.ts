import {
  getNotificationSettings,
  type InboxNotification,
  listNotifications,
  markNotificationsRead,
  type NotificationSettings,
  updateNotificationSettings,
} from "@meltem/api-client";
import { useIsFocused } from "@react-navigation/native";
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useUserQueryScope } from "./useUserQueryScope";

/** Newest first. It refetches when its screen regains focus, since push may be turned off. */
export function useInboxQuery(): UseQueryResult<InboxNotification[]> {
  return useQuery({
    ...useUserQueryScope("inbox"),
    queryFn: async () => (await listNotifications()).data,
    subscribed: useIsFocused(),
  });
}

export function useUnreadIds(): string[] {
  const notifications = useInboxQuery().data ?? [];
  return notifications.filter(({ readAt }) => !readAt).map(({ id }) => id);
}

/** Takes notification ids. */
export function useMarkReadMutation(): UseMutationResult<unknown, Error, string[]> {
  const queryClient = useQueryClient();
  const { queryKey } = useUserQueryScope("inbox");

  return useMutation({
    mutationKey: queryKey,
    mutationFn: ids => markNotificationsRead({ body: { ids } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey, refetchType: "all" }),
  });
}

export function useNotificationSettingsQuery(): UseQueryResult<NotificationSettings> {
  return useQuery({
    ...useUserQueryScope("notificationSettings"),
    queryFn: async () => (await getNotificationSettings()).data,
  });
}

export function useUpdateNotificationSettingMutation(
  name: keyof NotificationSettings,
): UseMutationResult<unknown, Error, boolean> {
  const queryClient = useQueryClient();
  const { queryKey } = useUserQueryScope("notificationSettings");

  return useMutation({
    mutationKey: queryKey,
    // The scope sends quick toggles of one switch in sequence, so the last one wins.
    scope: { id: name },
    mutationFn: value => updateNotificationSettings({ body: { [name]: value } }),
    onSuccess: (_response, value) => {
      queryClient.setQueryData<NotificationSettings>(
        queryKey,
        settings => settings && { ...settings, [name]: value },
      );
    },
  });
}
