import { Injectable } from "@nestjs/common";
import { addSeconds } from "date-fns/addSeconds";
import { secondsInDay } from "date-fns/constants";
import type { Staff } from "../access/principals.js";
import { generateToken, hashToken } from "../access/tokens.js";
import type { SignInCodeRequest } from "../auth/auth.schemas.js";
import { createSignInCodeMail } from "../auth/sign-in-code-mail.js";
import { SignInCodesService } from "../auth/sign-in-codes.service.js";
import { ProblemException } from "../common/problem.js";
import { createNoStaffAccountMail } from "./staff-mails.js";
import { StaffRepository } from "./staff.repository.js";
import type { VerifyStaffSignInCodeRequest } from "./staff.schemas.js";

export const STAFF_SESSION_LIFETIME_SECONDS = 7 * secondsInDay;

@Injectable()
export class StaffAuthService {
  constructor(
    private readonly staffRepository: StaffRepository,
    private readonly signInCodesService: SignInCodesService,
  ) {}

  /**
   * An unknown address gets a mail without the code. It takes the same path otherwise, so that
   * neither timing, failures nor later attempts reveal who is on the staff.
   */
  async requestSignInCode({ email, locale }: SignInCodeRequest, ipAddress: string): Promise<void> {
    const member = await this.staffRepository.findMemberByEmail(email);
    await this.signInCodesService.sendCode({ audience: "staff", email, ipAddress }, locale, code =>
      member ? createSignInCodeMail(locale, code) : createNoStaffAccountMail(locale),
    );
  }

  /** Returns the token of the new session. */
  async signIn({ email, code }: VerifyStaffSignInCodeRequest, ipAddress: string): Promise<string> {
    await this.signInCodesService.redeemCode({ audience: "staff", email, ipAddress }, code);
    const member = await this.staffRepository.findMemberByEmail(email);
    if (!member) {
      throw new ProblemException("sign_in_code_expired", "email has no valid code");
    }
    const token = generateToken();
    await this.staffRepository.insertSession({
      staffId: member.id,
      tokenHash: hashToken(token),
      expiresAt: addSeconds(new Date(), STAFF_SESSION_LIFETIME_SECONDS),
    });
    return token;
  }

  signOut(staff: Staff): Promise<void> {
    return this.staffRepository.deleteSession(staff.sessionId);
  }
}
