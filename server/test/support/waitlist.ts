import type { Agent } from "supertest";

export function joinSessionWaitlist(client: Agent, sessionId: string, quantity = 2) {
  return client.post("/waitlist").send({ kind: "session", sessionId, quantity });
}

/** For a party of 4, at the meal of `createTableSlot`'s default slot. */
export function joinTableWaitlist(client: Agent, venueId: string) {
  return client
    .post("/waitlist")
    .send({ kind: "table", venueId, date: "2027-06-12", meal: "dinner", partySize: 4 });
}
