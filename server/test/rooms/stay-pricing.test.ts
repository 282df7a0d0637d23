import fc from "fast-check";
import { expect, it } from "vitest";
import { MAX_STAY_NIGHTS } from "../../src/bookings/booking-limits.js";
import { priceStay } from "../../src/rooms/stay-pricing.js";

const MAX_RATE_MINOR_UNITS = 999_999_999_999n;

function formatAmount(minorUnits: bigint) {
  return `${minorUnits / 100n}.${String(minorUnits % 100n).padStart(2, "0")}`;
}

it("totals any nightly rates exactly", () => {
  const rateArbitrary = fc.bigInt({ min: 1n, max: MAX_RATE_MINOR_UNITS });
  const stayArbitrary = fc.array(rateArbitrary, { maxLength: MAX_STAY_NIGHTS, size: "max" });

  fc.assert(
    fc.property(stayArbitrary, rates => {
      const nights = rates.map(rate => ({ date: "2027-06-10", rate: formatAmount(rate) }));
      const expectedTotal = formatAmount(rates.reduce((total, rate) => total + rate, 0n));

      expect(priceStay("1.00", nights).totalPrice).toBe(expectedTotal);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
