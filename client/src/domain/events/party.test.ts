import { createEventSession } from "@dev/mock-server/factories/availability";
import { createBooking } from "@dev/mock-server/factories/bookings";
import { createEvent } from "@dev/mock-server/factories/catalogue";
import { createKidsEvent, createPackage } from "@dev/mock-server/factories/events";
import {
  countGuests,
  createInitialParty,
  createSessionRequest,
  findSelectionProblem,
  getBookedParty,
} from "./party";
import { toLiveSession } from "./sessions";

const session = toLiveSession(createEventSession({ remainingCapacity: 3 }));

describe("the initial party", () => {
  test("of a concert is two adults, whatever ages are saved", () => {
    expect(createInitialParty(createEvent(), [4, 9], 10)).toEqual({ adultCount: 2, childAges: [] });
  });

  test("of a workshop is the saved children who fit it", () => {
    expect(createInitialParty(createKidsEvent(), [2, 4, 9], 10)).toEqual({
      adultCount: 0,
      childAges: [4, 9],
    });
  });

  test("keeps the saved children if none fits", () => {
    expect(createInitialParty(createKidsEvent(), [12], 10).childAges).toEqual([12]);
  });

  test("has one child of unknown age if none is saved", () => {
    expect(createInitialParty(createPackage(), [], 10)).toEqual({
      adultCount: 2,
      childAges: [null],
    });
  });

  test("stays within the guest limit", () => {
    expect(countGuests(createInitialParty(createPackage(), Array(10).fill(5), 10))).toBe(10);
  });
});

test.each([
  { childAges: [4, 9, 9], expected: undefined },
  { childAges: [3], expected: "ageOutOfRange" },
  { childAges: [4, 10], expected: "ageOutOfRange" },
  { childAges: [0], expected: "ageOutOfRange" },
  { childAges: [4, null], expected: "missingAge" },
  { childAges: [4, 5, 6, 7], expected: "insufficientCapacity" },
])("with 3 places for ages 4–9, children $childAges give $expected", ({ childAges, expected }) => {
  expect(findSelectionProblem(createKidsEvent(), session, { adultCount: 0, childAges })).toBe(
    expected,
  );
});

test("an event without an age range needs no ages", () => {
  expect(
    findSelectionProblem(createEvent(), session, { adultCount: 1, childAges: [null] }),
  ).toBeUndefined();
});

test("a baby's age of 0 is sent", () => {
  const request = createSessionRequest(
    createPackage({ ageMin: 0 }),
    session,
    { adultCount: 1, childAges: [0] },
    "",
  );

  expect(request).toMatchObject({ guests: 2, children: 1, childAges: [0] });
});

test("a booking made without ages keeps its number of children", () => {
  expect(getBookedParty(createBooking({ guests: 3, children: 2 }))).toEqual({
    adultCount: 1,
    childAges: [null, null],
  });
});
