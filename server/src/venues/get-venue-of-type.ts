import { eq } from "drizzle-orm";
import { assertFound } from "../common/assert-found.js";
import { ProblemException } from "../common/problem.js";
import type { Executor } from "../database/database.js";
import { type VenueRow, venues } from "../database/schema/venues.js";

/**
 * Only hotels have rooms, and only restaurants have table slots. In a transaction, the lock keeps
 * the type from changing until the commit.
 */
export async function getVenueOfType(
  executor: Executor,
  venueId: string,
  expectedType: VenueRow["type"],
): Promise<VenueRow> {
  const [venue] = await executor
    .select()
    .from(venues)
    .where(eq(venues.id, venueId))
    .for("key share");
  assertFound(venue, `Venue ${venueId}`);
  if (venue.type !== expectedType) {
    throw new ProblemException(
      "not_bookable",
      `The type of venue ${venueId} must be ${expectedType}, found ${venue.type}`,
    );
  }
  return venue;
}
