import fastifyStatic from "@fastify/static";
import { Module, type OnModuleInit } from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import type { FastifyInstance } from "fastify";
import { resolveServerPath } from "../config/server-path.js";
import { JobWorker } from "../jobs/job-worker.js";
import { MailModule } from "../mail/mail.module.js";
import { RateLimitModule } from "../rate-limit/rate-limit.module.js";
import { AuthController } from "./auth.controller.js";
import { AuthRepository } from "./auth.repository.js";
import { AuthService } from "./auth.service.js";
import { OAuthModel } from "./oauth-model.js";
import { SignInCodesRepository } from "./sign-in-codes.repository.js";
import { SignInCodesService } from "./sign-in-codes.service.js";
import { SignInPageController } from "./sign-in-page.controller.js";

@Module({
  imports: [MailModule, RateLimitModule],
  controllers: [AuthController, SignInPageController],
  providers: [AuthRepository, AuthService, OAuthModel, SignInCodesRepository, SignInCodesService],
  exports: [SignInCodesService],
})
export class AuthModule implements OnModuleInit {
  constructor(
    private readonly authRepository: AuthRepository,
    private readonly jobWorker: JobWorker,
    private readonly adapterHost: HttpAdapterHost,
  ) {}

  onModuleInit(): void {
    this.jobWorker.registerSchedule("purge_expired_credentials", "17 * * * *", () =>
      this.authRepository.deleteExpiredCredentials(new Date()),
    );
    this.adapterHost.httpAdapter.getInstance<FastifyInstance>().register(fastifyStatic, {
      root: resolveServerPath("assets/sign-in/public"),
      prefix: "/auth/assets/",
      decorateReply: false,
    });
  }
}
