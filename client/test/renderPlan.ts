import { createDailyHours, createVenue } from "@dev/mock-server/factories/catalogue";
import { createPlanDay, DEFAULT_PLAN_DATE } from "@dev/mock-server/factories/plan";
import type { MockServer } from "@dev/mock-server/server";
import type { PlanItem } from "@meltem/api-client";
import { screen } from "@testing-library/react-native";
import { getIstanbulTime } from "@/domain/time";
import { pressButton, selectRadio } from "./interactions";
import type { LaunchOptions } from "./launchApp";
import { renderApp } from "./renderApp";

const openingHours = createDailyHours("09:00", "18:00");

export const shop = createVenue({ name: "Keten", type: "shop", openingHours });
export const cafe = createVenue({ name: "Telve", type: "cafe", openingHours });
export const restaurant = createVenue({ name: "Forno Blu" });

/** Opens `DEFAULT_PLAN_DATE`, saved with `items`, unless `options.path` names another screen. */
export function renderPlan(items: PlanItem[], options: LaunchOptions = {}) {
  return renderApp({
    path: `/plan?date=${DEFAULT_PLAN_DATE}`,
    signedIn: true,
    ...options,
    state: { venues: [shop, cafe, restaurant], planDays: [createPlanDay(items)], ...options.state },
  });
}

/** Opens a time field, such as "From", and picks `time`. */
export async function pickTime(fieldLabel: string, time: string) {
  await pressButton(new RegExp(`^${fieldLabel}, `));
  await selectRadio(`Hour ${time.slice(0, 2)}`);
  await selectRadio(time);
}

export async function savePlan() {
  await pressButton("Save plan");
  await screen.findByText("Your plan is saved");
}

/** The server's items, as "Keten 12:00–13:00". */
export function listSavedItems({ state }: MockServer, date = DEFAULT_PLAN_DATE) {
  const { items } = state.planDays.find(day => day.date === date);
  return items.map(
    item => `${item.title} ${getIstanbulTime(item.startTime)}–${getIstanbulTime(item.endTime)}`,
  );
}
