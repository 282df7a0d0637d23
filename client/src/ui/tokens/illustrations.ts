type IllustrationName = "signIn" | "home" | "emptyBookings" | "emptyPlan" | "emptySearch";

/** Bundled asset ids, for the `source` of `Picture` and the `picture` of `EmptyState`. */
export const illustrations: Record<IllustrationName, number> = {
  signIn: require("../../../assets/illustrations/boutique-storefront.webp"),
  home: require("../../../assets/illustrations/marina-golden-hour.webp"),
  emptyBookings: require("../../../assets/illustrations/french-bistro-terrace.webp"),
  emptyPlan: require("../../../assets/illustrations/family-picnic.webp"),
  emptySearch: require("../../../assets/illustrations/hilltop-windmills.webp"),
};
