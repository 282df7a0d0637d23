import type { GetInputPropsReturnType } from "@mantine/form";

/** What a shared group of inputs needs from a form, whatever the type of its values. */
export interface FormFields {
  getInputProps: (path: string) => GetInputPropsReturnType;
  removeListItem: (path: string, index: number) => void;
  reorderListItem: (path: string, indexes: { from: number; to: number }) => void;
}
