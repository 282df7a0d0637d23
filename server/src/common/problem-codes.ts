/** The HTTP status of each stable error code. The app and the console translate the codes. */
export const PROBLEM_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  capacity_unavailable: 409,
  stale_version: 412,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Sign-in and account
  sign_in_code_incorrect: 422,
  sign_in_code_expired: 422,
  account_has_future_bookings: 422,

  // Bookings
  idempotency_key_reused: 422,
  name_required: 422,
  booking_limit_reached: 422,
  not_bookable: 422,
  booking_window_closed: 422,
  invalid_stay_dates: 422,
  too_many_guests: 422,
  price_changed: 422,
  children_only: 422,
  child_ages_required: 422,
  child_age_out_of_range: 422,
  change_deadline_passed: 422,
  invalid_status_transition: 422,

  // Plan and waitlist
  plan_overlap: 422,
  waitlist_limit_reached: 422,

  // Staff
  capacity_below_booked: 422,
  has_bookings: 422,
  export_too_large: 422,
  in_use: 422,
  already_exists: 422,
  no_future_dates: 422,
  too_many_sessions: 422,
  last_administrator: 422,
  invalid_image: 422,
  invalid_site_map: 422,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUSES;
