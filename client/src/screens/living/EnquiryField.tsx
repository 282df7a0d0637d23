import type { ComponentProps, ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { TextField } from "@/ui/components/TextField";
import type { EnquiryFormValues } from "./enquiryFormSchema";

type EnquiryFieldProps = Omit<ComponentProps<typeof TextField>, "value" | "error"> & {
  control: Control<EnquiryFormValues>;
  name: keyof EnquiryFormValues;
  /** Shown while the value is invalid. */
  errorMessage: string;
};

export function EnquiryField({
  control,
  name,
  errorMessage,
  ...props
}: EnquiryFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      error={fieldState.invalid ? errorMessage : undefined}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
