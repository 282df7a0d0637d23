import { z } from "zod";

const MIN_PERMANENT_RESPONSE_CODE = 500;
// RFC 3463 class 5.7 and the code 530 refuse the sender (relaying, authentication), not the address.
const SENDER_POLICY_RESPONSE_PATTERN = /^(530|\d{3}[ -]5\.7\.)/;

const smtpFailureSchema = z
  .object({
    code: z.string(),
    command: z.string(),
    response: z.string(),
    responseCode: z.number(),
    syscall: z.string(),
  })
  .partial()
  .catch({});

/** Keeps only the codes of a nodemailer error, whose message and response may quote the recipient. */
export class MailDeliveryError extends Error {
  /** The address was refused permanently, so a retry cannot succeed. */
  readonly isRecipientRefused: boolean;

  constructor(transportError: unknown) {
    const { response = "", ...codes } = smtpFailureSchema.parse(transportError);
    super(`Delivery through SMTP_URL failed: ${JSON.stringify(codes)}`);
    this.isRecipientRefused =
      codes.command === "RCPT TO" &&
      (codes.responseCode ?? 0) >= MIN_PERMANENT_RESPONSE_CODE &&
      !SENDER_POLICY_RESPONSE_PATTERN.test(response);
  }
}
