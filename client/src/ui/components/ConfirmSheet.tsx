import type { ReactElement, ReactNode } from "react";
import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";

type ConfirmSheetProps = Pick<SheetProps, "visible" | "title" | "closeLabel" | "onClose"> & {
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  /** Shows a spinner in the confirm button and keeps the sheet open. */
  loading?: boolean;
  disabled?: boolean;
  /** Shown under the message, such as a `Notice` with the error of a failed attempt. */
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  destructive = false,
  loading = false,
  disabled,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  function closeUnlessLoading(): void {
    if (!loading) onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeUnlessLoading}
      swipeToClose={!loading}
      footer={
        <>
          <Button variant="secondary" label={cancelLabel} disabled={loading} onPress={onClose} />
          <Button
            variant={destructive ? "danger" : "primary"}
            label={confirmLabel}
            loading={loading}
            disabled={disabled}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text variant="bodyLarge" color="textSecondary">
        {message}
      </Text>
      {children}
    </Sheet>
  );
}
