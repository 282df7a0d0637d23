import type { PricedNight } from "../database/schema/bookings.js";

const MINOR_UNITS_PER_LIRA = 100;

interface StayPrice {
  nights: PricedNight[];
  totalPrice: string;
}

/**
 * Prices each night at its dated rate, or else at `defaultRate`. `heldNights` are the nights of
 * the same room type that a booking already holds, and they keep their stored rates.
 */
export function priceStay(
  defaultRate: string,
  datedRates: { date: string; rate: string | null }[],
  heldNights: PricedNight[] = [],
): StayPrice {
  const heldRates = new Map(heldNights.map(night => [night.date, night.rate]));
  const nights = datedRates.map(({ date, rate }) => ({
    date,
    rate: heldRates.get(date) ?? rate ?? defaultRate,
  }));
  return { nights, totalPrice: sumNightlyRates(nights) };
}

/** Exact for a decimal `amount` of up to 15 digits. The largest total has 14. */
export function toMinorUnits(amount: string): number {
  return Math.round(Number(amount) * MINOR_UNITS_PER_LIRA);
}

function sumNightlyRates(nights: PricedNight[]): string {
  const minorUnits = nights.reduce((total, night) => total + toMinorUnits(night.rate), 0);
  return (minorUnits / MINOR_UNITS_PER_LIRA).toFixed(2);
}
