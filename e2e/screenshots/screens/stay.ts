import {
  expectAnnouncement,
  failRequests,
  fillField,
  press,
  scrollPages,
} from "../support/actions";
import type { Translations } from "../support/translations";
import type { Scenario } from "./Scenario";

const STAY_QUERY = "checkIn=2027-06-21&checkOut=2027-06-23&adults=2";

export function listStayScenarios({ common, living, stay }: Translations): Scenario[] {
  return [
    {
      name: "stay",
      path: "/explore?tab=stay",
      networkStates: true,
      largeText: true,
      states: {
        "guests-sheet": [press(stay.guests.label)],
        "dates-sheet": [press(common.close, stay.dates.choose, "21 {{month}}", "23 {{month}}")],
        available: [press(stay.dates.apply_other)],
      },
    },
    {
      name: "rooms",
      path: `/rooms?venueId={Meltem Palas}&${STAY_QUERY}`,
      networkStates: true,
      largeText: true,
      states: {
        comparing: [
          expectAnnouncement(stay.section.availableCount_other),
          press(stay.compare.toggleRoom),
        ],
      },
    },
    {
      name: "rooms-empty",
      path: `/rooms?venueId={Tersane Loft}&${STAY_QUERY}`,
      responses: { "rooms/availability*": [] },
    },
    {
      name: "rooms-large-party",
      path: "/rooms?venueId={Tersane Loft}&checkIn=2027-06-21&checkOut=2027-06-23&adults=6",
    },
    { name: "rooms-invalid", path: "/rooms?checkIn=2027-06-21&checkOut=2027-06-21" },
    {
      name: "room-compare",
      path: `/rooms/compare/{Waterfront Room},{Harbour Suite},{Terrace Suite}?${STAY_QUERY}`,
      networkStates: true,
      largeText: true,
    },
    {
      name: "room",
      path: `/room-types/{Harbour Suite}?${STAY_QUERY}`,
      networkStates: true,
      largeText: true,
      states: { end: [scrollPages(9)] },
    },
    {
      name: "room-confirm",
      path: `/room-types/{Harbour Suite}/confirm?${STAY_QUERY}`,
      networkStates: true,
      largeText: true,
      states: {
        "submit-failed": [failRequests("bookings"), press(common.confirm), scrollPages(9)],
      },
    },
    { name: "living", path: "/explore?tab=living", networkStates: true, largeText: true },
    { name: "residence", path: "/residences/{Cape Villas}", networkStates: true, largeText: true },
    {
      name: "enquiry",
      path: "/residences/{Cape Villas}/enquiry",
      networkStates: true,
      largeText: true,
      states: {
        invalid: [
          fillField(living.form.message, "Hello"),
          press(living.form.send),
          expectAnnouncement(living.form.messageInvalid),
        ],
        "discard-sheet": [press(common.back)],
      },
    },
    { name: "enquiry-signed-out", path: "/residences/{Cape Villas}/enquiry", account: "guest" },
    { name: "enquiries", path: "/enquiries", networkStates: true, largeText: true },
    { name: "enquiries-empty", path: "/enquiries", account: "newcomer" },
    { name: "enquiries-signed-out", path: "/enquiries", account: "guest" },
  ];
}
