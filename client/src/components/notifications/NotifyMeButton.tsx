import type { CreateWaitlistEntryRequest } from "@meltem/api-client";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { findWaitlistEntry } from "@/domain/bookings/waitlist";
import { useRequestNotificationPermission } from "@/hooks/notificationPermission";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import {
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
  useWaitlistQuery,
} from "@/hooks/waitlist";
import { Button } from "@/ui/components/Button";
import { joinLabels } from "@/ui/joinLabels";

type NotifyMeButtonProps = Pick<ComponentProps<typeof Button>, "variant" | "style"> & {
  request: CreateWaitlistEntryRequest;
  /** Added to the accessible name where a screen has several of these buttons. */
  subject?: string;
};

/** Joins or leaves the waitlist of a sold-out session or a full meal. */
export function NotifyMeButton({
  request,
  subject,
  variant = "link",
  style,
}: NotifyMeButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requireSignIn = useRequireSignIn("notifications");
  const requestPermission = useRequestNotificationPermission();
  const joinMutation = useJoinWaitlistMutation();
  const leaveMutation = useLeaveWaitlistMutation();
  const entry = findWaitlistEntry(useWaitlistQuery().data ?? [], request);
  const label = t(entry ? "notifications.waitlist.leave" : "notifications.waitlist.join");

  function toggleEntry(): void {
    if (entry) {
      leaveMutation.mutate(entry.id);
    } else {
      requireSignIn(() => joinMutation.mutate(request, { onSuccess: requestPermission }));
    }
  }

  return (
    <Button
      compact
      variant={variant}
      icon={entry ? BellOff : Bell}
      label={label}
      aria-label={joinLabels(label, subject)}
      loading={joinMutation.isPending || leaveMutation.isPending}
      disabled={isOffline}
      onPress={toggleEntry}
      style={style}
    />
  );
}
