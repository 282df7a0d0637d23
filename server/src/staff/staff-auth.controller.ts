import type { CookieSerializeOptions } from "@fastify/cookie";
import { Body, Controller, Ip, Post, Res } from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import type { FastifyReply } from "fastify";
import { CurrentStaff, Public, STAFF_COOKIE_NAME, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { type SignInCodeRequest, signInCodeRequestSchema } from "../auth/auth.schemas.js";
import { RespondsNoContent } from "../common/responds.decorator.js";
import type { AppConfig } from "../config/app-config.js";
import { STAFF_SESSION_LIFETIME_SECONDS, StaffAuthService } from "./staff-auth.service.js";
import {
  type VerifyStaffSignInCodeRequest,
  verifyStaffSignInCodeRequestSchema,
} from "./staff.schemas.js";

@Controller("staff/auth")
export class StaffAuthController {
  private readonly cookieOptions: CookieSerializeOptions;

  constructor(
    private readonly staffAuthService: StaffAuthService,
    config: ConfigService<AppConfig, true>,
  ) {
    const secure = config.get("publicUrl", { infer: true }).startsWith("https:");
    this.cookieOptions = { path: "/staff", httpOnly: true, sameSite: "strict", secure };
  }

  @Post("code")
  @Public()
  @RespondsNoContent()
  requestStaffSignInCode(
    @Body({ schema: signInCodeRequestSchema }) request: SignInCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.staffAuthService.requestSignInCode(request, ipAddress);
  }

  @Post("verify")
  @Public()
  @RespondsNoContent()
  async verifyStaffSignInCode(
    @Body({ schema: verifyStaffSignInCodeRequestSchema }) request: VerifyStaffSignInCodeRequest,
    @Ip() ipAddress: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    const token = await this.staffAuthService.signIn(request, ipAddress);
    reply.setCookie(STAFF_COOKIE_NAME, token, {
      ...this.cookieOptions,
      maxAge: STAFF_SESSION_LIFETIME_SECONDS,
    });
  }

  @Post("sign-out")
  @StaffOnly("door")
  @RespondsNoContent()
  async signOutStaff(
    @CurrentStaff() staff: Staff,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    await this.staffAuthService.signOut(staff);
    reply.clearCookie(STAFF_COOKIE_NAME, this.cookieOptions);
  }
}
