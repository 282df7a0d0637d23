import { Injectable, Logger, type OnApplicationShutdown } from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import { createTransport, type Transporter } from "nodemailer";
import type { AppConfig } from "../config/app-config.js";
import { type MailContent, renderMail } from "./mail-content.js";
import { MailDeliveryError } from "./mail-delivery-error.js";
import { createTransportOptions } from "./transport-options.js";

export interface CalendarAttachment {
  filename: string;
  /** The `METHOD` property of `content`. */
  method: string;
  content: string;
}

export interface Mail extends MailContent {
  to: string;
  replyTo?: string;
  calendar?: CalendarAttachment;
}

@Injectable()
export class Mailer implements OnApplicationShutdown {
  private readonly logger = new Logger(Mailer.name);
  private readonly transporter: Transporter;

  constructor(config: ConfigService<AppConfig, true>) {
    this.transporter = createTransport(
      createTransportOptions(config.get("smtpUrl", { infer: true })),
      {
        from: config.get("mailFrom", { infer: true }),
        headers: { "Auto-Submitted": "auto-generated" },
      },
    );
  }

  /** Resolves once the SMTP server has accepted `mail`; otherwise throws `MailDeliveryError`. */
  async sendMail({ to, replyTo, calendar, ...content }: Mail): Promise<void> {
    const body = renderMail(content);
    try {
      await this.transporter.sendMail({
        to,
        replyTo,
        subject: content.subject,
        icalEvent: calendar,
        ...body,
      });
    } catch (error) {
      throw new MailDeliveryError(error);
    }
  }

  /** For jobs: throws only if a retry can succeed. `logLabel` must hold no personal data. */
  async sendUnlessRefused(mail: Mail, logLabel: string): Promise<void> {
    try {
      await this.sendMail(mail);
    } catch (error) {
      if (!(error instanceof MailDeliveryError && error.isRecipientRefused)) {
        throw error;
      }
      this.logger.warn(`Discarded the mail of ${logLabel}. ${error.message}`);
    }
  }

  onApplicationShutdown(): void {
    this.transporter.close();
  }
}
