import { describe, expect, it } from "vitest";
import { EMPTY_VENUE, toVenueRequest } from "./venueValues";

describe("toVenueRequest", () => {
  it("sends blank news as null", () => {
    expect(toVenueRequest({ ...EMPTY_VENUE, news: { tr: " ", en: "" } })).toMatchObject({
      news: null,
    });
  });

  it("keeps news in one language, so that validation asks for the other", () => {
    const news = { tr: "Yeni menü", en: "" };

    expect(toVenueRequest({ ...EMPTY_VENUE, news })).toMatchObject({ news });
  });

  it("resets the fields of other venue types", () => {
    const request = toVenueRequest({
      ...EMPTY_VENUE,
      type: "shop",
      bookable: true,
      cuisine: ["aegean"],
      ageMin: 4,
      checkInTime: "",
    });

    expect(request).toMatchObject({
      bookable: false,
      cuisine: [],
      ageMin: null,
      residence: null,
      checkInTime: "15:00",
    });
  });
});
