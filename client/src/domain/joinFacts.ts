/** "Seafood · West Quay · until 01:00". Empty facts are left out. */
export function joinFacts(...facts: (string | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}
