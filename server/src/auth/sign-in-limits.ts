import { secondsInDay, secondsInMinute } from "date-fns/constants";
import type { RateLimit } from "../rate-limit/rate-limiter.js";

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;
export const AUTHORIZATION_CODE_LIFETIME_MINUTES = 5;
/** Outlasts the furthest stay that a visitor can book on the day of signing in. */
export const VISITOR_SESSION_LIFETIME_SECONDS = 400 * secondsInDay;

const SHORT_WINDOW_SECONDS = 15 * secondsInMinute;

export const CODES_PER_EMAIL_LIMIT: RateLimit = {
  name: "sign-in-codes-per-email",
  maxCount: 5,
  windowSeconds: SHORT_WINDOW_SECONDS,
};

/** With the attempts per code, this allows 100 of the million possible guesses a day. */
export const DAILY_CODES_PER_EMAIL_LIMIT: RateLimit = {
  name: "daily-sign-in-codes-per-email",
  maxCount: 20,
  windowSeconds: secondsInDay,
};

// The limits per IP address are high because thousands of visitors share the free Wi-Fi.
export const CODES_PER_IP_LIMIT: RateLimit = {
  name: "sign-in-codes-per-ip",
  maxCount: 2000,
  windowSeconds: SHORT_WINDOW_SECONDS,
};

export const ATTEMPTS_PER_IP_LIMIT: RateLimit = {
  name: "sign-in-attempts-per-ip",
  maxCount: 4000,
  windowSeconds: SHORT_WINDOW_SECONDS,
};
