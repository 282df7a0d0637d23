import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignedInScreen } from "@/components/SignedInScreen";

type NotificationsFrameProps = Omit<ComponentProps<typeof SignedInScreen>, "prompt">;

export function NotificationsFrame(props: NotificationsFrameProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SignedInScreen
      {...props}
      prompt={{
        reason: "notifications",
        title: t("notifications.signedOut.title"),
        message: t("notifications.signedOut.message"),
      }}
    />
  );
}
