import { createEventSession } from "@dev/mock-server/factories/availability";
import { createEvent } from "@dev/mock-server/factories/catalogue";
import { createSessionAt } from "@dev/mock-server/factories/events";
import { createInstant, listDates } from "../time";
import {
  findDefaultSession,
  getLowCapacity,
  listUpcomingSessions,
  mergeLiveSessions,
  releaseOwnCapacity,
  toLiveSession,
  toScheduledSession,
} from "./sessions";

const event = createEvent();

function createSessions(...capacities: (number | undefined)[]) {
  return capacities.map(remainingCapacity => ({
    ...toScheduledSession(createEventSession()),
    remainingCapacity,
  }));
}

test("the saved schedule holds no capacity", () => {
  expect(toScheduledSession(createEventSession())).not.toHaveProperty("remainingCapacity");
});

test("a session just after midnight has Istanbul's date, not UTC's", () => {
  expect(toScheduledSession(createSessionAt(event, "2027-06-13", "00:30")).date).toBe("2027-06-13");
});

test("a session stops being upcoming at its start", () => {
  const sessions = ["12:00", "12:01"].map(time =>
    toScheduledSession(createSessionAt(event, "2027-06-12", time)),
  );

  expect(listUpcomingSessions(sessions, createInstant("2027-06-12", "12:00"))).toEqual([
    sessions[1],
  ]);
});

test("live sessions replace the saved ones only within their span", () => {
  const schedule = listDates("2027-06-11", 3).map(date =>
    toScheduledSession(createSessionAt(event, date, "10:00")),
  );
  const liveSession = createSessionAt(event, "2027-06-12", "15:00");

  const sessions = mergeLiveSessions(schedule, [liveSession], {
    startDate: "2027-06-12",
    endDate: "2027-06-12",
  });

  expect(sessions).toEqual([schedule[0], toLiveSession(liveSession), schedule[2]]);
});

test("a booking's places count as free in its own session only", () => {
  const sessions = [
    createEventSession({ remainingCapacity: 1 }),
    createEventSession({ remainingCapacity: 1 }),
  ];

  const released = releaseOwnCapacity(sessions, { refId: sessions[0].id, guests: 3 });

  expect(released.map(session => session.remainingCapacity)).toEqual([4, 1]);
});

test.each([
  { capacities: [0, 1, 2], expectedIndex: 2 },
  { capacities: [0, 1, 1], expectedIndex: 1 },
  { capacities: [0, 0], expectedIndex: 0 },
  { capacities: [undefined, 5], expectedIndex: 0 },
])(
  "for 2 guests and capacities $capacities, the default is index $expectedIndex",
  ({ capacities, expectedIndex }) => {
    const sessions = createSessions(...capacities);

    expect(findDefaultSession(sessions, 2)).toBe(sessions[expectedIndex]);
  },
);

test.each([
  { capacities: [0, 0], expected: 0 },
  { capacities: [2, 3], expected: 5 },
  { capacities: [0, 6], expected: undefined },
  { capacities: [0, undefined], expected: undefined },
  { capacities: [], expected: undefined },
])("the low capacity of $capacities is $expected", ({ capacities, expected }) => {
  expect(getLowCapacity(createSessions(...capacities))).toBe(expected);
});
