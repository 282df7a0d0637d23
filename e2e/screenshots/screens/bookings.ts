import { blockRequests, failRequests, press, scrollPages } from "../support/actions";
import type { Translations } from "../support/translations";
import type { Scenario } from "./Scenario";

const TABLE_PATH = "/venues/{İskele Balık}/table?date=2027-06-15&meal=dinner&partySize=4";

export function listBookingScenarios({ bookings, common, stay }: Translations): Scenario[] {
  return [
    {
      name: "table",
      path: TABLE_PATH,
      networkStates: true,
      largeText: true,
      states: {
        "calendar-sheet": [press(bookings.datePicker.calendar)],
        selected: [press(common.close, "19:30")],
        submitting: [blockRequests(), press(common.confirm)],
        conflict: [failRequests("bookings", "capacity_unavailable")],
      },
    },
    {
      name: "table-first-booking",
      path: TABLE_PATH,
      account: "newcomer",
      states: { "name-sheet": [press("19:30", common.confirm)] },
    },
    {
      name: "table-overnight",
      path: "/venues/{Çilingir Sofrası}/table?meal=dinner",
      largeText: true,
      states: { selected: [press("00:30")] },
    },
    {
      name: "table-empty",
      path: "/venues/{Günbatımı}/table?meal=dinner&partySize=20",
      largeText: true,
    },
    {
      name: "bookings",
      path: "/bookings",
      networkStates: true,
      largeText: true,
      states: { past: [press(bookings.list.scopes.past)] },
    },
    {
      name: "bookings-empty",
      path: "/bookings",
      account: "newcomer",
      states: { past: [press(bookings.list.scopes.past)] },
    },
    { name: "bookings-signed-out", path: "/bookings", account: "guest", largeText: true },
    {
      name: "ticket",
      path: "/bookings/{dinner}",
      networkStates: true,
      largeText: true,
      states: {
        details: [scrollPages(1)],
        "note-sheet": [press(bookings.note.title)],
        "cancel-sheet": [press(common.close, bookings.detail.cancel)],
        modify: [press(common.close, bookings.detail.modify)],
      },
    },
    {
      name: "ticket-late",
      path: "/bookings/{lunch}",
      states: { "call-sheet": [press(bookings.detail.cancel)] },
    },
    {
      name: "ticket-boat",
      path: "/bookings/{boat}",
      states: { toast: [press(bookings.detail.calendar)] },
    },
    {
      name: "ticket-pending",
      path: "/bookings/{pending-stay}",
      states: { modify: [press(bookings.detail.modify)] },
    },
    { name: "ticket-cancelled", path: "/bookings/{concert}" },
    { name: "ticket-declined", path: "/bookings/{declined-stay}", largeText: true },
    {
      name: "ticket-change-request",
      path: "/bookings/{confirmed-stay}",
      largeText: true,
      states: { "withdraw-sheet": [press(stay.changeRequest.withdraw)] },
    },
    { name: "ticket-change-declined", path: "/bookings/{unchanged-stay}" },
    { name: "ticket-signed-out", path: "/bookings/{dinner}", account: "guest" },
  ];
}
