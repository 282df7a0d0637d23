import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ConfirmFlow } from "@/hooks/useConfirmFlow";
import { useIsOffline } from "@/hooks/useIsOffline";
import { type Action, Button } from "@/ui/components/Button";
import { Footer } from "@/ui/components/Footer";
import { Sheet } from "@/ui/components/Sheet";
import { Text } from "@/ui/components/Text";
import { MutationNotice } from "../MutationNotice";
import { ProfileForm } from "../ProfileForm";

export type ConfirmFooterText = Pick<ComponentProps<typeof Footer>, "summary" | "hint"> & {
  label: string;
};

type ConfirmFooterProps<Body> = ConfirmFooterText & {
  flow: ConfirmFlow<Body>;
  /** Null while the selection is incomplete, which disables the button. */
  body: Body | null;
  /** Replaces the disabled button with one that leads to the missing input. */
  missingInputAction?: Action;
};

/** The button, the error notice and the name prompt of a `useConfirmFlow`. */
export function ConfirmFooter<Body>({
  flow,
  body,
  label,
  missingInputAction,
  ...footerProps
}: ConfirmFooterProps<Body>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  function submitSelection(): void {
    // A request that timed out may itself have taken the capacity, and so emptied the selection.
    const selection = body ?? flow.submittedBody;
    if (selection) flow.submitBody(selection);
  }

  return (
    <>
      <Footer
        {...footerProps}
        notice={<MutationNotice error={flow.error} onRetry={submitSelection} />}
      >
        {missingInputAction ? (
          <Button {...missingInputAction} />
        ) : (
          <Button
            label={label}
            loading={flow.isPending}
            disabled={isOffline || body === null}
            onPress={submitSelection}
          />
        )}
      </Footer>
      <Sheet
        visible={flow.isNameRequired}
        title={t("bookings.profile.title")}
        closeLabel={t("common.close")}
        onClose={flow.clearError}
      >
        <Text color="textSecondary">{t("bookings.profile.explanation")}</Text>
        <ProfileForm submitLabel={t("bookings.profile.submit")} onSaved={submitSelection} />
      </Sheet>
    </>
  );
}
