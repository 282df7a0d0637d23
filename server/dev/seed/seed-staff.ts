import { staffMembers, staffVenues } from "../../src/database/schema/staff.js";
import { DEMO_STAFF } from "../demo/staff.js";
import { getVenueId, type SeedContext } from "./seed-context.js";

/** An address that already belongs to a staff member is left as it is. */
export async function seedStaff(context: SeedContext): Promise<void> {
  const { transaction } = context;
  for (const { venueKeys, ...columns } of DEMO_STAFF) {
    const [member] = await transaction
      .insert(staffMembers)
      .values(columns)
      .onConflictDoNothing()
      .returning();
    if (member && venueKeys.length > 0) {
      await transaction
        .insert(staffVenues)
        .values(venueKeys.map(key => ({ staffId: member.id, venueId: getVenueId(context, key) })));
    }
  }
}
