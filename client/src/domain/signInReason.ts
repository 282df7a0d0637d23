import { z } from "zod";

/** What the visitor was doing when sign-in was asked for. A link's unknown value is `general`. */
export const signInReasonSchema = z
  .enum(["table", "room", "event", "bookings", "plan", "enquiry", "notifications", "general"])
  .catch("general");

export type SignInReason = z.output<typeof signInReasonSchema>;
