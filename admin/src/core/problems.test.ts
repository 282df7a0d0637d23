import { zProblemCode } from "@meltem/api-client/zod";
import { AxiosError } from "axios";
import { describe, expect, it } from "vitest";
import { i18n, LOCALES } from "./i18n";
import { describeError } from "./problems";
import { createProblemError, createResponseError } from "./testFactories";

const t = i18n.getFixedT("en");

describe("describeError", () => {
  it.each(LOCALES)("has a message for every problem code in %s", locale => {
    const missingCodes = zProblemCode.options.filter(
      code => !i18n.exists(`errors.codes.${code}`, { lng: locale }),
    );

    expect(missingCodes).toEqual([]);
  });

  it("rounds a rate limit's delay up to minutes", () => {
    const error = createProblemError({ code: "rate_limited", retryAfterSeconds: 61 });

    expect(describeError(error, "en")).toBe("Too many requests. Try again in 2 minutes.");
  });

  it.each([
    ["en", "Capacity on 12 Jun 2027 can’t go below the 8 already booked."],
    ["tr", "12 Haz 2027 için kapasite, ayrılmış olan 8 yerin altına inemez."],
  ] as const)(
    "names the date and the booked count of a refused capacity in %s",
    (locale, expected) => {
      const error = createProblemError({
        code: "capacity_below_booked",
        date: "2027-06-12",
        bookedCount: 8,
      });

      expect(describeError(error, locale)).toBe(expected);
    },
  );

  it("reports a request without a response as a connection failure", () => {
    expect(describeError(new AxiosError("Network Error"), "en")).toBe(t("errors.unreachable"));
  });

  it("reports a proxy's error page as a connection failure", () => {
    expect(describeError(createResponseError("<h1>502</h1>"), "en")).toBe(t("errors.unreachable"));
  });
});
