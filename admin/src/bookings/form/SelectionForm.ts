import type { FormFields } from "@/forms/FormFields";
import type { Selection } from "./selection";

/** What the shared pickers need from the phone booking form and the modification form. */
export interface SelectionForm extends Pick<FormFields, "getInputProps"> {
  values: Selection;
  getInitialValues: () => Selection;
  setValues: (changes: Partial<Selection>) => void;
}
