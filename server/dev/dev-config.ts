import { z } from "zod";
import { type AppConfig, parseConfig, parseVariables } from "../src/config/app-config.js";
import { DEFAULT_DATABASE_URL } from "./local-database.js";

export const MAIL_INBOX_HOST = "127.0.0.1";

// Expo Go reaches this computer by its LAN address, which on some networks is not a private one.
const EXPO_GO_REDIRECT_PATTERN = /^exp:\/\/(localhost|\d{1,3}(\.\d{1,3}){3}):\d+\/--\/auth$/;
const PREVIEW_REDIRECT_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+\/auth$/;
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const portSchema = z.coerce.number().int().min(1).max(65_535);

const environmentSchema = z.object({
  DATABASE_URL: z.string().default(DEFAULT_DATABASE_URL),
  MAIL_FROM: z.string().default("Meltem <bookings@meltem.example>"),
  MAIL_INBOX_SMTP_PORT: portSchema.default(1025),
  MAIL_INBOX_WEB_PORT: portSchema.default(1080),
  PORT: portSchema.default(3000),
  PUBLIC_URL: z.string().optional(),
  SEED_DEMO_DATA: z.stringbool().default(true),
  SMTP_URL: z.string().optional(),
});

export interface MailInboxPorts {
  smtpPort: number;
  webPort: number;
}

export interface DevConfig extends AppConfig {
  /** Null when `SMTP_URL` names another mail server. */
  mailInbox: MailInboxPorts | null;
  seedsDemoData: boolean;
}

export function parseDevConfig(environment: NodeJS.ProcessEnv): DevConfig {
  const variables = parseVariables(environmentSchema, environment);
  const { MAIL_INBOX_SMTP_PORT: smtpPort, MAIL_INBOX_WEB_PORT: webPort } = variables;
  const config = parseConfig({
    ...environment,
    DATABASE_URL: variables.DATABASE_URL,
    MAIL_FROM: variables.MAIL_FROM,
    PUBLIC_URL: variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`,
    SMTP_URL: variables.SMTP_URL ?? `smtp://${MAIL_INBOX_HOST}:${smtpPort}`,
  });
  return {
    ...config,
    allowedRedirectUris: [
      ...config.allowedRedirectUris,
      EXPO_GO_REDIRECT_PATTERN,
      PREVIEW_REDIRECT_PATTERN,
    ],
    corsOrigins: [PREVIEW_ORIGIN_PATTERN],
    mailInbox: variables.SMTP_URL ? null : { smtpPort, webPort },
    seedsDemoData: variables.SEED_DEMO_DATA,
  };
}
