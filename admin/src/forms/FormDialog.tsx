import { Button, type ModalProps } from "@mantine/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/Dialog";
import { DiscardChangesDialog } from "./DiscardChangesDialog";
import { FormLayout, type FormProps } from "./FormLayout";
import classes from "./footers.module.css";

interface FormDialogProps extends FormProps {
  title: string;
  size?: ModalProps["size"];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  onClose: () => void;
}

/** A form in a dialog, which asks before it closes on unsaved changes. */
export function FormDialog({
  title,
  size = "lg",
  cancelLabel,
  onClose,
  ...formProps
}: FormDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (formProps.form.hasChanges()) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <>
      <Dialog title={title} size={size} closeOnEscape={!isConfirmingDiscard} onClose={requestClose}>
        <FormLayout
          {...formProps}
          footerClassName={classes.dialogFooter}
          footerContent={
            <Button variant="default" onClick={requestClose}>
              {cancelLabel ?? t("common.cancel")}
            </Button>
          }
        />
      </Dialog>
      {isConfirmingDiscard && (
        <DiscardChangesDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
