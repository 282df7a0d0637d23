import { randomInt } from "node:crypto";
import { Injectable, Logger } from "@nestjs/common";
import { addMinutes } from "date-fns/addMinutes";
import { hashToken } from "../access/tokens.js";
import { createFieldProblem, ProblemException } from "../common/problem.js";
import type { Locale } from "../database/schema/columns.js";
import type { SignInAudience } from "../database/schema/sign-in.js";
import type { MailContent } from "../mail/mail-content.js";
import { MailDeliveryError } from "../mail/mail-delivery-error.js";
import { type Mail, Mailer } from "../mail/mailer.js";
import { type RateLimit, RateLimiter } from "../rate-limit/rate-limiter.js";
import { SIGN_IN_CODE_LENGTH } from "./auth.schemas.js";
import { SignInCodesRepository } from "./sign-in-codes.repository.js";
import {
  ATTEMPTS_PER_IP_LIMIT,
  CODES_PER_EMAIL_LIMIT,
  CODES_PER_IP_LIMIT,
  DAILY_CODES_PER_EMAIL_LIMIT,
  MAX_SIGN_IN_ATTEMPT_COUNT,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "./sign-in-limits.js";

interface Requester {
  audience: SignInAudience;
  email: string;
  ipAddress: string;
}

interface Allowance {
  limit: RateLimit;
  subject: string;
}

/** Proves that a visitor or a staff member can read the mail sent to an address. */
@Injectable()
export class SignInCodesService {
  private readonly logger = new Logger(SignInCodesService.name);

  constructor(
    private readonly signInCodesRepository: SignInCodesRepository,
    private readonly rateLimiter: RateLimiter,
    private readonly mailer: Mailer,
  ) {}

  async sendCode(
    { audience, email, ipAddress }: Requester,
    locale: Locale,
    createMail: (code: string) => MailContent,
  ): Promise<void> {
    const allowances: Allowance[] = [
      { limit: CODES_PER_IP_LIMIT, subject: ipAddress },
      { limit: CODES_PER_EMAIL_LIMIT, subject: `${audience} ${email}` },
      { limit: DAILY_CODES_PER_EMAIL_LIMIT, subject: `${audience} ${email}` },
    ];
    for (const { limit, subject } of allowances) {
      await this.rateLimiter.consumeAllowance(limit, subject);
    }

    // The code is stored after delivery, so that a failed resend leaves the previous code valid.
    const code = generateCode();
    await this.deliverMail({ to: email, ...createMail(code) }, allowances);
    await this.signInCodesRepository.replaceCode({
      audience,
      emailHash: hashToken(email),
      codeHash: hashCode(email, code),
      locale,
      attemptCount: 0,
      expiresAt: addMinutes(new Date(), SIGN_IN_CODE_LIFETIME_MINUTES),
    });
  }

  /** Uses up `code` if it is correct, and returns the locale in which it was requested. */
  async redeemCode({ audience, email, ipAddress }: Requester, code: string): Promise<Locale> {
    await this.rateLimiter.consumeAllowance(ATTEMPTS_PER_IP_LIMIT, ipAddress);

    const key = { audience, emailHash: hashToken(email) };
    const storedCode = await this.signInCodesRepository.claimAttempt(key, new Date());
    if (!storedCode) {
      throw new ProblemException("sign_in_code_expired", "email has no valid code");
    }
    if (storedCode.codeHash !== hashCode(email, code)) {
      const remainingCount = MAX_SIGN_IN_ATTEMPT_COUNT - storedCode.attemptCount;
      throw new ProblemException(
        remainingCount > 0 ? "sign_in_code_incorrect" : "sign_in_code_expired",
        `code is incorrect; remaining attempts: ${remainingCount}`,
      );
    }
    if (!(await this.signInCodesRepository.deleteCode(storedCode))) {
      throw new ProblemException("sign_in_code_expired", "code has already been used");
    }
    return storedCode.locale;
  }

  private async deliverMail(mail: Mail, consumedAllowances: Allowance[]): Promise<void> {
    try {
      await this.mailer.sendMail(mail);
    } catch (error) {
      if (!(error instanceof MailDeliveryError)) {
        throw error;
      }
      if (error.isRecipientRefused) {
        throw createFieldProblem("invalid_request", "email", "was refused by the mail server");
      }
      this.logger.error(error.message);
      for (const { limit, subject } of consumedAllowances) {
        await this.rateLimiter.refundAllowance(limit, subject);
      }
      throw new ProblemException("service_unavailable", "The sign-in mail could not be sent");
    }
  }
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

function hashCode(email: string, code: string): string {
  return hashToken(`${email} ${code}`);
}
