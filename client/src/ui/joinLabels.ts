/** Joins the visible texts of a control into its accessible name. */
export function joinLabels(...labels: (string | undefined)[]): string {
  return labels.filter(Boolean).join(", ");
}
