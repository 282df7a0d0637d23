-- An immediate foreign key check takes a share lock on the slot or session at INSERT and holds it
-- for the whole transaction. Deferred to COMMIT, the contended row is locked by the last statement only.
ALTER TABLE "bookings" ALTER CONSTRAINT "bookings_table_slot_id_table_slots_id_fk" DEFERRABLE INITIALLY DEFERRED;--> statement-breakpoint
ALTER TABLE "bookings" ALTER CONSTRAINT "bookings_event_session_id_event_sessions_id_fk" DEFERRABLE INITIALLY DEFERRED;
