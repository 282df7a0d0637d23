import { catalogueLabels } from "@meltem/api-client/labels/tr";
import type { catalogue as en } from "../en/catalogue";

export const catalogue: typeof en = {
  ...catalogueLabels,
  sections: {
    stay: "Konaklama",
    dine: "Yeme içme",
    events: "Etkinlikler",
    shop: "Alışveriş",
    family: "Aile",
    living: "Yaşam",
    discover: "Çevre",
  },
};
