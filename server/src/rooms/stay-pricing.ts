import Big from "big.js";
import type { PricedNight } from "../database/schema/bookings.js";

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

function sumNightlyRates(nights: PricedNight[]): string {
  return nights.reduce((total, night) => total.plus(night.rate), new Big(0)).toFixed(2);
}
