import { Modal, type ModalProps } from "@mantine/core";
import { type ReactElement, useEffect, useState } from "react";

/** A modal that is open while it is mounted, so that its state starts afresh each time. */
export function Dialog(props: Omit<ModalProps, "opened">): ReactElement {
  // Mantine returns the focus only when `opened` changes.
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );

  return <Modal opened returnFocus={false} {...props} />;
}
