import { sql } from "drizzle-orm";
import type { Executor } from "../../src/database/database.js";

/**
 * The room nights, slots and sessions whose booked count differs from what bookings and change
 * requests hold. It recounts in SQL and shares no code with the server. Expect an empty list.
 */
export async function listCapacityMismatches(database: Executor) {
  const { rows } = await database.execute(sql`
    with holding as (
      select * from bookings where status in ('pending', 'confirmed', 'completed')
    ), held_nights as (
      select id, room_type_id, check_in + generate_series(0, check_out - check_in - 1) as date
      from holding
      union
      select booking_id, room_type_id, check_in + generate_series(0, check_out - check_in - 1)
      from booking_change_requests
    ), expected (resource, count) as (
      select room_type_id || ' ' || date, count(*) from held_nights group by 1
      union all
      select ref_id::text, sum(guests) from holding where kind <> 'room' group by 1
    ), actual (resource, count) as (
      select room_type_id || ' ' || date, booked_count from room_nights
      union all select id::text, booked_count from table_slots
      union all select id::text, booked_count from event_sessions
    )
    select resource, expected.count::int as "expectedCount", actual.count as "bookedCount"
    from expected full join actual using (resource)
    where coalesce(expected.count, 0) <> coalesce(actual.count, 0)
  `);
  return rows;
}
