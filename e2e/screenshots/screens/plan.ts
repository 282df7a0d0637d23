import { fillField, press, scrollPages } from "../support/actions";
import type { Translations } from "../support/translations";
import type { Scenario } from "./Scenario";

const FAMILY_PREFERENCES = { childAges: [4, 9], stepFree: true };
const SUGGESTIONS_PATH = "/plan/suggest/days?date=2027-06-26&adultCount=2";

export function listPlanScenarios({ common, plan, suggestions }: Translations): Scenario[] {
  return [
    {
      name: "plan",
      path: "/plan",
      networkStates: true,
      largeText: true,
      states: {
        end: [scrollPages(9)],
        "add-sheet": [press(plan.add.title)],
        "add-event-sheet": [press(plan.add.events)],
        "add-time-sheet": [
          press(plan.add.venues),
          fillField(plan.add.search, "Sedef"),
          press("Sedef", plan.time.start),
        ],
        "stop-sheet": [press(common.close, "Keten")],
        unsaved: [press(plan.stop.remove)],
        "discard-sheet": [press(common.tabs.home)],
      },
    },
    {
      name: "plan-overlap",
      path: "/plan",
      largeText: true,
      states: {
        sheet: [press("Keten", plan.time.start, plan.time.hourOption.replace("{{hour}}", "15"))],
        timeline: [press(common.done)],
      },
    },
    { name: "plan-empty", path: "/plan", account: "newcomer" },
    { name: "plan-signed-out", path: "/plan", account: "guest" },
    { name: "plan-map", path: "/plan/map", networkStates: true, largeText: true },
    {
      name: "plan-venue",
      path: "/venues/{Begonvil}",
      largeText: true,
      states: { sheet: [press(plan.addToPlan)] },
    },
    {
      name: "suggest",
      path: "/plan/suggest",
      preferences: FAMILY_PREFERENCES,
      networkStates: true,
      largeText: true,
      states: { end: [scrollPages(9)] },
    },
    {
      name: "suggestions",
      path: `${SUGGESTIONS_PATH}&startMinute=600&endMinute=1080`,
      preferences: FAMILY_PREFERENCES,
      networkStates: true,
      largeText: true,
      states: { stops: [scrollPages(1)], "swap-sheet": [press(suggestions.stop.swapLabel)] },
    },
    {
      name: "suggestions-empty",
      path: `${SUGGESTIONS_PATH}&startMinute=480&endMinute=540`,
      preferences: FAMILY_PREFERENCES,
    },
  ];
}
