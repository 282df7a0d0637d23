import { expectAnnouncement, press, scrollPages } from "../support/actions";
import type { Translations } from "../support/translations";
import type { Scenario } from "./Scenario";

export function listEventScenarios(text: Translations): Scenario[] {
  const { common, events, explore, family, plan } = text;
  return [
    {
      name: "events",
      path: "/explore?tab=events",
      networkStates: true,
      largeText: true,
      states: {
        agenda: [expectAnnouncement(explore.filters.resultCount_event_other), scrollPages(1)],
        "calendar-sheet": [press(events.agenda.dates)],
        "category-sheet": [press(common.close, events.agenda.category)],
      },
    },
    {
      name: "events-weekend",
      path: "/explore?tab=events",
      states: { selected: [press(events.agenda.weekend)] },
    },
    {
      name: "family",
      path: "/explore?tab=family",
      networkStates: true,
      largeText: true,
      preferences: { childAges: [4, 9] },
      states: {
        list: [scrollPages(0.7)],
        "day-sheet": [press(family.filters.day)],
        "ages-sheet": [press(common.close, family.filters.ages)],
      },
    },
    {
      name: "discover",
      path: "/explore?tab=discover",
      networkStates: true,
      largeText: true,
      states: { guide: [press(text.discover.filters.guide)] },
    },
    {
      name: "workshop",
      path: "/events/{Paint a Clay Fish}",
      networkStates: true,
      largeText: true,
      preferences: { childAges: [4, 9] },
      states: {
        form: [scrollPages(1)],
        "age-sheet": [press(family.ages.fieldLabel)],
      },
    },
    {
      name: "workshop-no-ages",
      path: "/events/{Paint a Clay Fish}",
      largeText: true,
      states: { "party-sheet": [press(events.party.chooseAges)] },
    },
    {
      name: "concert",
      path: "/events/{Piano by Candlelight}",
      largeText: true,
      states: {
        "plan-sheet": [press(plan.addToPlan)],
        "sold-out": [press(common.close, `{{date}}, ${events.sessions.marked}`), scrollPages(0.3)],
      },
    },
    {
      name: "boat",
      path: "/events/{Three Coves by Gulet}",
      largeText: true,
      states: { form: [scrollPages(1)] },
    },
    {
      name: "programme",
      path: "/programmes/{Meltem Regatta}",
      networkStates: true,
      largeText: true,
    },
    {
      name: "article",
      path: "/articles/{Up to the Windmills}",
      networkStates: true,
      largeText: true,
      states: { end: [scrollPages(9)] },
    },
  ];
}
