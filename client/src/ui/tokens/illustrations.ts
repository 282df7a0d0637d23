import signIn from "../../../assets/illustrations/boutique-storefront.webp";
import emptyPlan from "../../../assets/illustrations/family-picnic.webp";
import emptyBookings from "../../../assets/illustrations/gulet-cove.webp";
import emptySearch from "../../../assets/illustrations/hilltop-windmills.webp";
import home from "../../../assets/illustrations/marina-golden-hour.webp";

/** Bundled asset ids, for the `source` of `Picture` and the `picture` of `EmptyState`. */
export const illustrations = { signIn, home, emptyBookings, emptyPlan, emptySearch };
