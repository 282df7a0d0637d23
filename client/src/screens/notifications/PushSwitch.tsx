import type { NotificationSettings } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUpdateNotificationSettingMutation } from "@/hooks/notifications";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useShowErrorToast } from "@/hooks/useShowErrorToast";
import type { ListRowContent } from "@/ui/components/ListRow";
import { SwitchRow } from "@/ui/components/SwitchRow";

type PushSwitchProps = Pick<ListRowContent, "icon" | "iconColor"> & {
  name: keyof NotificationSettings;
  settings: NotificationSettings;
};

/** Shows the new value while it is being saved, and the saved value again if that fails. */
export function PushSwitch({ name, settings, ...iconProps }: PushSwitchProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const showErrorToast = useShowErrorToast();
  const mutation = useUpdateNotificationSettingMutation(name);

  return (
    <SwitchRow
      {...iconProps}
      title={t(`notifications.settings.${name}.title`)}
      subtitle={t(`notifications.settings.${name}.hint`)}
      value={mutation.isPending ? mutation.variables : settings[name]}
      disabled={isOffline}
      onChange={value => mutation.mutate(value, { onError: showErrorToast })}
    />
  );
}
