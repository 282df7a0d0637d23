CREATE TYPE "public"."amenity_kind" AS ENUM('wifi', 'parking', 'valet', 'info', 'lostfound', 'atm', 'ev', 'prayer', 'babychange', 'stepfree', 'pier', 'toilets', 'firstaid');--> statement-breakpoint
CREATE TYPE "public"."booking_actor" AS ENUM('visitor', 'staff', 'system');--> statement-breakpoint
CREATE TYPE "public"."booking_kind" AS ENUM('room', 'table', 'event', 'package', 'boat');--> statement-breakpoint
CREATE TYPE "public"."booking_status" AS ENUM('pending', 'confirmed', 'declined', 'cancelled', 'completed', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."enquiry_status" AS ENUM('new', 'answered');--> statement-breakpoint
CREATE TYPE "public"."event_category" AS ENUM('concert', 'cinema', 'art', 'theatre', 'kids', 'sport', 'wellness');--> statement-breakpoint
CREATE TYPE "public"."event_kind" AS ENUM('event', 'package', 'boat');--> statement-breakpoint
CREATE TYPE "public"."room_kind" AS ENUM('room', 'suite', 'loft');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('door', 'manager', 'administrator');--> statement-breakpoint
CREATE TYPE "public"."meal" AS ENUM('breakfast', 'brunch', 'lunch', 'dinner');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('en', 'tr');--> statement-breakpoint
CREATE TYPE "public"."venue_type" AS ENUM('hotel', 'restaurant', 'bar', 'cafe', 'shop', 'family', 'residence', 'boat', 'attraction');--> statement-breakpoint
CREATE TABLE "amenities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "amenity_kind" NOT NULL,
	"title" jsonb NOT NULL,
	"hours" jsonb NOT NULL,
	"note" jsonb NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"level" smallint DEFAULT 0 NOT NULL,
	"location_name" jsonb NOT NULL,
	"map_node_id" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" jsonb NOT NULL,
	"summary" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"photos" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"staff_id" uuid NOT NULL,
	"action" text NOT NULL,
	"entity_type" text NOT NULL,
	"entity_id" text,
	"entity_label" text NOT NULL,
	"venue_id" uuid,
	"changed_fields" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "booking_change_requests" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"room_type_id" uuid NOT NULL,
	"check_in" date NOT NULL,
	"check_out" date NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"nights" jsonb NOT NULL,
	"total_price" numeric(14, 2) NOT NULL,
	"guests" smallint NOT NULL,
	"children" smallint NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "booking_history" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "booking_history_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" uuid NOT NULL,
	"action" text NOT NULL,
	"status" "booking_status" NOT NULL,
	"actor" "booking_actor" NOT NULL,
	"staff_id" uuid,
	"reason" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"kind" "booking_kind" NOT NULL,
	"status" "booking_status" NOT NULL,
	"status_reason" text,
	"user_id" uuid,
	"guest_name" text,
	"guest_phone" text,
	"venue_id" uuid NOT NULL,
	"room_type_id" uuid,
	"table_slot_id" uuid,
	"event_session_id" uuid,
	"ref_id" uuid GENERATED ALWAYS AS (coalesce(room_type_id, table_slot_id, event_session_id)) STORED NOT NULL,
	"service_date" date NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"guests" smallint NOT NULL,
	"children" smallint DEFAULT 0 NOT NULL,
	"child_ages" smallint[] DEFAULT '{}' NOT NULL,
	"note" text,
	"check_in" date,
	"check_out" date,
	"nights" jsonb,
	"total_price" numeric(14, 2),
	"checked_in_at" timestamp with time zone,
	"idempotency_key_hash" text,
	"request_hash" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "bookings_code_unique" UNIQUE("code"),
	CONSTRAINT "bookings_reference_check" CHECK (num_nonnulls("bookings"."room_type_id", "bookings"."table_slot_id", "bookings"."event_session_id") = 1),
	CONSTRAINT "bookings_party_check" CHECK ("bookings"."children" between 0 and "bookings"."guests")
);
--> statement-breakpoint
CREATE TABLE "destination" (
	"id" smallint PRIMARY KEY DEFAULT 1 NOT NULL,
	"name" jsonb NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"address" text NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"arrival_options" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"origins" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "destination_single_row_check" CHECK ("destination"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "enquiries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"message" text NOT NULL,
	"status" "enquiry_status" DEFAULT 'new' NOT NULL,
	"answer" text,
	"answered_at" timestamp with time zone,
	"answered_by_staff_id" uuid,
	"idempotency_key" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "enquiries_idempotency_key_unique" UNIQUE("user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "event_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"capacity" integer NOT NULL,
	"booked_count" integer DEFAULT 0 NOT NULL,
	"cancelled_at" timestamp with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "event_sessions_period_check" CHECK ("event_sessions"."starts_at" < "event_sessions"."ends_at"),
	CONSTRAINT "event_sessions_capacity_check" CHECK ("event_sessions"."booked_count" between 0 and "event_sessions"."capacity")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"programme_id" uuid,
	"kind" "event_kind" NOT NULL,
	"category" "event_category",
	"title" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"price_note" jsonb NOT NULL,
	"items" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"age_min" smallint,
	"age_max" smallint,
	"boat" jsonb,
	"photos" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"archived_at" timestamp with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "programmes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"photos" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"booking_updates" boolean NOT NULL,
	"availability_alerts" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"history_entry_id" bigint,
	"type" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"target" jsonb NOT NULL,
	"in_inbox" boolean NOT NULL,
	"pending_mail" jsonb,
	"read_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "notifications_history_entry_id_unique" UNIQUE("history_entry_id")
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "push_devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thumbhash" text NOT NULL,
	"list_image" "bytea" NOT NULL,
	"full_image" "bytea" NOT NULL,
	"unused_since" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_days" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "plan_days_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "plan_items" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"id" uuid NOT NULL,
	"order" smallint NOT NULL,
	"start_time" timestamp with time zone NOT NULL,
	"end_time" timestamp with time zone NOT NULL,
	"venue_id" uuid,
	"booking_id" uuid,
	"event_session_id" uuid,
	CONSTRAINT "plan_items_user_id_date_id_pk" PRIMARY KEY("user_id","date","id"),
	CONSTRAINT "plan_items_reference_check" CHECK (num_nonnulls("plan_items"."venue_id", "plan_items"."booking_id", "plan_items"."event_session_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "room_nights" (
	"room_type_id" uuid NOT NULL,
	"date" date NOT NULL,
	"capacity" integer NOT NULL,
	"booked_count" integer DEFAULT 0 NOT NULL,
	"rate" numeric(12, 2),
	CONSTRAINT "room_nights_room_type_id_date_pk" PRIMARY KEY("room_type_id","date"),
	CONSTRAINT "room_nights_capacity_check" CHECK ("room_nights"."booked_count" between 0 and "room_nights"."capacity")
);
--> statement-breakpoint
CREATE TABLE "room_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"kind" "room_kind" NOT NULL,
	"name" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"view" jsonb NOT NULL,
	"max_guests" smallint NOT NULL,
	"size_m_2" smallint NOT NULL,
	"nightly_rate" numeric(12, 2) NOT NULL,
	"amenities" text[] DEFAULT '{}' NOT NULL,
	"photos" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"archived_at" timestamp with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"inventory_version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"redirect_uri" text NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"audience" text NOT NULL,
	"email_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"locale" "locale" NOT NULL,
	"attempt_count" smallint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_audience_email_hash_pk" PRIMARY KEY("audience","email_hash")
);
--> statement-breakpoint
CREATE TABLE "map_closures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"edge_ids" text[] NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone,
	"reason" jsonb,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "map_closures_period" CHECK ("map_closures"."ends_at" > "map_closures"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "site_maps" (
	"id" smallint PRIMARY KEY DEFAULT 1 NOT NULL,
	"nodes" jsonb NOT NULL,
	"edges" jsonb NOT NULL,
	"areas" jsonb NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "site_maps_single_row" CHECK ("site_maps"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"locale" "locale" NOT NULL,
	"removed_at" timestamp with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "staff_members_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "staff_sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "staff_venues" (
	"staff_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	CONSTRAINT "staff_venues_staff_id_venue_id_pk" PRIMARY KEY("staff_id","venue_id")
);
--> statement-breakpoint
CREATE TABLE "table_schedule_exceptions" (
	"venue_id" uuid NOT NULL,
	"date" date NOT NULL,
	"meal" "meal" NOT NULL,
	"hours" jsonb,
	CONSTRAINT "table_schedule_exceptions_venue_id_date_meal_pk" PRIMARY KEY("venue_id","date","meal")
);
--> statement-breakpoint
CREATE TABLE "table_schedule_versions" (
	"venue_id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "table_schedules" (
	"venue_id" uuid NOT NULL,
	"meal" "meal" NOT NULL,
	"weekday" smallint NOT NULL,
	"first_time" text NOT NULL,
	"last_time" text NOT NULL,
	"interval_minutes" smallint NOT NULL,
	"duration_minutes" smallint NOT NULL,
	"capacity" integer NOT NULL,
	CONSTRAINT "table_schedules_venue_id_meal_weekday_pk" PRIMARY KEY("venue_id","meal","weekday")
);
--> statement-breakpoint
CREATE TABLE "table_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"date" date NOT NULL,
	"time" text NOT NULL,
	"meal" "meal" NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"capacity" integer NOT NULL,
	"booked_count" integer DEFAULT 0 NOT NULL,
	"closed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "table_slots_time_unique" UNIQUE("venue_id","date","meal","time"),
	CONSTRAINT "table_slots_capacity_check" CHECK ("table_slots"."booked_count" between 0 and "table_slots"."capacity")
);
--> statement-breakpoint
CREATE TABLE "user_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "user_sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"phone" text,
	"locale" "locale" NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" "venue_type" NOT NULL,
	"name" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"news" jsonb,
	"category" text[] DEFAULT '{}' NOT NULL,
	"cuisine" text[] DEFAULT '{}' NOT NULL,
	"features" text[] DEFAULT '{}' NOT NULL,
	"price_level" smallint,
	"photos" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"level" smallint DEFAULT 0 NOT NULL,
	"location_name" jsonb NOT NULL,
	"map_node_id" text,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"opening_hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"opening_exceptions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"bookable" boolean DEFAULT false NOT NULL,
	"featured" boolean DEFAULT false NOT NULL,
	"check_in_time" text DEFAULT '15:00' NOT NULL,
	"check_out_time" text DEFAULT '12:00' NOT NULL,
	"age_min" smallint,
	"age_max" smallint,
	"residence" jsonb,
	"archived_at" timestamp with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "waitlist_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"event_session_id" uuid,
	"venue_id" uuid,
	"date" date,
	"meal" "meal",
	"guests" smallint NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "waitlist_entries_subject_unique" UNIQUE NULLS NOT DISTINCT("user_id","event_session_id","venue_id","date","meal"),
	CONSTRAINT "waitlist_entries_subject_check" CHECK (num_nonnulls("waitlist_entries"."venue_id", "waitlist_entries"."date", "waitlist_entries"."meal") = 3 * num_nulls("waitlist_entries"."event_session_id"))
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_change_requests" ADD CONSTRAINT "booking_change_requests_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_change_requests" ADD CONSTRAINT "booking_change_requests_room_type_id_room_types_id_fk" FOREIGN KEY ("room_type_id") REFERENCES "public"."room_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_history" ADD CONSTRAINT "booking_history_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_history" ADD CONSTRAINT "booking_history_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_room_type_id_room_types_id_fk" FOREIGN KEY ("room_type_id") REFERENCES "public"."room_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_table_slot_id_table_slots_id_fk" FOREIGN KEY ("table_slot_id") REFERENCES "public"."table_slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_event_session_id_event_sessions_id_fk" FOREIGN KEY ("event_session_id") REFERENCES "public"."event_sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enquiries" ADD CONSTRAINT "enquiries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enquiries" ADD CONSTRAINT "enquiries_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enquiries" ADD CONSTRAINT "enquiries_answered_by_staff_id_staff_members_id_fk" FOREIGN KEY ("answered_by_staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_sessions" ADD CONSTRAINT "event_sessions_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_programme_id_programmes_id_fk" FOREIGN KEY ("programme_id") REFERENCES "public"."programmes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_history_entry_id_booking_history_id_fk" FOREIGN KEY ("history_entry_id") REFERENCES "public"."booking_history"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_user_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."user_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_days" ADD CONSTRAINT "plan_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_event_session_id_event_sessions_id_fk" FOREIGN KEY ("event_session_id") REFERENCES "public"."event_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_user_id_date_plan_days_user_id_date_fk" FOREIGN KEY ("user_id","date") REFERENCES "public"."plan_days"("user_id","date") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_nights" ADD CONSTRAINT "room_nights_room_type_id_room_types_id_fk" FOREIGN KEY ("room_type_id") REFERENCES "public"."room_types"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_types" ADD CONSTRAINT "room_types_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_venues" ADD CONSTRAINT "staff_venues_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_venues" ADD CONSTRAINT "staff_venues_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_schedule_exceptions" ADD CONSTRAINT "table_schedule_exceptions_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_schedule_versions" ADD CONSTRAINT "table_schedule_versions_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_schedules" ADD CONSTRAINT "table_schedules_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_slots" ADD CONSTRAINT "table_slots_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_sessions" ADD CONSTRAINT "user_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_event_session_id_event_sessions_id_fk" FOREIGN KEY ("event_session_id") REFERENCES "public"."event_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_venue_id_id_index" ON "audit_entries" USING btree ("venue_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_staff_id_id_index" ON "audit_entries" USING btree ("staff_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_action_id_index" ON "audit_entries" USING btree ("action","id");--> statement-breakpoint
CREATE INDEX "audit_entries_entity_type_id_index" ON "audit_entries" USING btree ("entity_type","id");--> statement-breakpoint
CREATE INDEX "audit_entries_created_at_index" ON "audit_entries" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "booking_history_booking_id_index" ON "booking_history" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "bookings_user_id_start_at_id_index" ON "bookings" USING btree ("user_id","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_service_date_start_at_id_index" ON "bookings" USING btree ("service_date","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_venue_id_service_date_start_at_id_index" ON "bookings" USING btree ("venue_id","service_date","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_status_service_date_start_at_id_index" ON "bookings" USING btree ("status","service_date","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_kind_service_date_start_at_id_index" ON "bookings" USING btree ("kind","service_date","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_idempotency_key_hash_index" ON "bookings" USING btree ("idempotency_key_hash");--> statement-breakpoint
CREATE INDEX "bookings_room_type_id_index" ON "bookings" USING btree ("room_type_id") WHERE "bookings"."room_type_id" is not null;--> statement-breakpoint
CREATE INDEX "bookings_table_slot_id_index" ON "bookings" USING btree ("table_slot_id") WHERE "bookings"."table_slot_id" is not null;--> statement-breakpoint
CREATE INDEX "bookings_event_session_id_index" ON "bookings" USING btree ("event_session_id") WHERE "bookings"."event_session_id" is not null;--> statement-breakpoint
CREATE INDEX "bookings_guest_name_search_index" ON "bookings" USING gin (to_tsvector('simple', regexp_replace(normalize(translate(replace("guest_name", 'ß', 'ss'), 'IıØøŁłĐđ''’', 'iioolldd'), NFD), '[\u0300-\u036f]', '', 'g'))) WHERE "bookings"."guest_name" is not null;--> statement-breakpoint
CREATE INDEX "enquiries_status_created_at_index" ON "enquiries" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "event_sessions_event_id_starts_at_index" ON "event_sessions" USING btree ("event_id","starts_at");--> statement-breakpoint
CREATE INDEX "event_sessions_starts_at_index" ON "event_sessions" USING btree ("starts_at");--> statement-breakpoint
CREATE INDEX "events_venue_id_index" ON "events" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_index" ON "notifications" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "plan_items_venue_id_index" ON "plan_items" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "plan_items_booking_id_index" ON "plan_items" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "plan_items_event_session_id_index" ON "plan_items" USING btree ("event_session_id");--> statement-breakpoint
CREATE INDEX "room_types_venue_id_index" ON "room_types" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "staff_sessions_staff_id_index" ON "staff_sessions" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "table_slots_date_index" ON "table_slots" USING btree ("date");--> statement-breakpoint
CREATE INDEX "user_sessions_user_id_index" ON "user_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_name_search_index" ON "users" USING gin (to_tsvector('simple', regexp_replace(normalize(translate(replace("name", 'ß', 'ss'), 'IıØøŁłĐđ''’', 'iioolldd'), NFD), '[\u0300-\u036f]', '', 'g')));