import { catalogueLabels } from "@meltem/api-client/labels/en";

export const catalogue = {
  ...catalogueLabels,
  sections: {
    stay: "Stay",
    dine: "Dine",
    events: "Events",
    shop: "Shop",
    family: "Family",
    living: "Living",
    discover: "Discover",
  },
};
