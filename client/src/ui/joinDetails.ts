/** Joins the short facts of one caption: "Restaurant · West Quay". Empty ones are skipped. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}
