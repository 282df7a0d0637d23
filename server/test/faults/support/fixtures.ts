import { randomUUID } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { generateToken, hashToken } from "../../../src/access/tokens.js";
import { userSessions, users } from "../../../src/database/schema/users.js";
import { buildSessionRequest } from "../../support/booking-requests.js";
import { createEventSession } from "../../support/factories.js";
import type { Cluster } from "./cluster.js";
import { type Credentials, mapConcurrently } from "./load-client.js";

/** Far enough ahead that no change deadline has passed. */
export const BOOKING_DAYS_AHEAD = 10;

export async function createVisitors({ database }: Cluster, count: number): Promise<Credentials[]> {
  const accounts = Array.from({ length: count }, () => ({
    id: randomUUID(),
    token: generateToken(),
  }));
  const profile = { name: "Deniz Kaya", locale: "en" } as const;
  const expiresAt = addDays(new Date(), 1);
  await database
    .insert(users)
    .values(accounts.map(({ id }) => ({ id, email: `${id}@example.com`, ...profile })));
  await database
    .insert(userSessions)
    .values(
      accounts.map(({ id, token }) => ({ userId: id, tokenHash: hashToken(token), expiresAt })),
    );
  return accounts.map(({ token }) => ({ authorization: `Bearer ${token}` }));
}

/** Creates a session, and returns the request that books it for one guest. */
export async function createTicketRequest(cluster: Cluster, capacity: number) {
  const startsAt = addDays(new Date(), BOOKING_DAYS_AHEAD);
  const session = await createEventSession(cluster, { startsAt, capacity });
  return buildSessionRequest(session, { guests: 1 });
}

/** Books `request` once for each visitor. A second call repeats the same idempotency keys. */
export function bookForEachVisitor(
  { loadClient }: Cluster,
  visitors: Credentials[],
  request: { refId: string },
  concurrency = 32,
) {
  return mapConcurrently(visitors, concurrency, (visitor, index) =>
    loadClient.createBooking(visitor, request, `${request.refId}-${index}`),
  );
}

/** Fills a new session with `count` bookings by new visitors. */
export async function createBookings(cluster: Cluster, count: number) {
  const request = await createTicketRequest(cluster, count);
  return bookForEachVisitor(cluster, await createVisitors(cluster, count), request);
}
