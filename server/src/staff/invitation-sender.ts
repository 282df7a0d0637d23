import { Injectable, type OnModuleInit } from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import { z } from "zod";
import { idSchema } from "../common/field.schemas.js";
import type { AppConfig } from "../config/app-config.js";
import { JobWorker } from "../jobs/job-worker.js";
import type { Job } from "../jobs/job.js";
import { Mailer } from "../mail/mailer.js";
import { CONSOLE_PATH } from "./console.module.js";
import { createInvitationMail } from "./staff-mails.js";
import { StaffRepository } from "./staff.repository.js";

export const SEND_INVITATION_JOB: Job<{ staffId: string }> = {
  name: "send_staff_invitation",
  payloadSchema: z.object({ staffId: idSchema }),
};

@Injectable()
export class InvitationSender implements OnModuleInit {
  constructor(
    private readonly staffRepository: StaffRepository,
    private readonly jobWorker: JobWorker,
    private readonly mailer: Mailer,
    private readonly config: ConfigService<AppConfig, true>,
  ) {}

  onModuleInit(): void {
    this.jobWorker.registerHandler(SEND_INVITATION_JOB, ({ staffId }) =>
      this.sendInvitation(staffId),
    );
  }

  private async sendInvitation(staffId: string): Promise<void> {
    const member = await this.staffRepository.findMemberById(staffId);
    if (!member) {
      return;
    }
    const consoleUrl = `${this.config.get("publicUrl", { infer: true })}${CONSOLE_PATH}/`;
    const mail = { to: member.email, ...createInvitationMail(member, consoleUrl) };
    await this.mailer.sendUnlessRefused(mail, `invited staff member ${staffId}`);
  }
}
