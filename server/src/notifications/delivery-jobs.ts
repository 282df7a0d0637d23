import { z } from "zod";
import type { Job } from "../jobs/job.js";

export const SEND_MAIL_JOB: Job<{ notificationId: string }> = {
  name: "send_notification_mail",
  payloadSchema: z.object({ notificationId: z.uuid() }),
  hasDedicatedWorkers: true,
};

/** One job per device, so that a retry reaches only the device that failed. */
export const SEND_PUSH_JOB: Job<{ notificationId: string; sessionId: string }> = {
  name: "send_notification_push",
  payloadSchema: z.object({ notificationId: z.uuid(), sessionId: z.uuid() }),
  hasDedicatedWorkers: true,
};
