import { describe, expect, it } from "vitest";
import { bookingFiltersSchema, toListQuery, toServiceListQuery } from "./bookingFilters";

const TODAY = "2027-06-12";

it("ignores invalid filters and keeps the valid ones", () => {
  const parameters = { search: "  ", startDate: "2027-02-30", kind: "spa", status: "pending" };

  expect(bookingFiltersSchema.parse(parameters)).toEqual({ status: "pending" });
});

describe("toListQuery", () => {
  it("starts today when no date is chosen", () => {
    expect(toListQuery({}, TODAY)).toEqual({ startDate: TODAY, order: "asc" });
  });

  it("searches every date, latest first", () => {
    expect(toListQuery({ search: "ayse" }, TODAY)).toEqual({ search: "ayse", order: "desc" });
  });

  it("searches only the chosen dates", () => {
    const filters = { search: "ayse", startDate: "2027-05-01", endDate: "2027-05-31" };

    expect(toListQuery(filters, TODAY)).toEqual({ ...filters, order: "asc" });
  });
});

describe("toServiceListQuery", () => {
  it("covers only today when no date is chosen", () => {
    expect(toServiceListQuery({}, TODAY)).toMatchObject({ startDate: TODAY, endDate: TODAY });
  });

  it("keeps a chosen period", () => {
    const filters = { startDate: "2027-06-14", endDate: "2027-06-20" };

    expect(toServiceListQuery(filters, TODAY)).toMatchObject(filters);
  });
});
