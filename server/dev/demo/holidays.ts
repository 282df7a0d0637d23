import { addDaysToDate } from "../../src/common/istanbul-time.js";
import type { Holiday } from "./demo-types.js";

const MARINA_DAY_OFFSET_DAYS = 3;

/** A fictional local holiday, so that the coming week always has an exception to show. */
export const MARINA_DAY: Holiday = {
  label: { en: "Marina Day", tr: "Marina Şenliği" },
  getDate: today => addDaysToDate(today, MARINA_DAY_OFFSET_DAYS),
};

export const NEW_YEARS_DAY: Holiday = {
  label: { en: "New Year’s Day", tr: "Yılbaşı tatili" },
  getDate: today => getNextAnnualDate(today, "01-01"),
};

export const CHILDRENS_DAY: Holiday = {
  label: { en: "Children’s Day", tr: "23 Nisan Çocuk Bayramı" },
  getDate: today => getNextAnnualDate(today, "04-23"),
};

export const REPUBLIC_DAY: Holiday = {
  label: { en: "Republic Day", tr: "Cumhuriyet Bayramı" },
  getDate: today => getNextAnnualDate(today, "10-29"),
};

function getNextAnnualDate(today: string, monthAndDay: string): string {
  const year = Number(today.slice(0, 4));
  const date = `${year}-${monthAndDay}`;
  return date >= today ? date : `${year + 1}-${monthAndDay}`;
}
