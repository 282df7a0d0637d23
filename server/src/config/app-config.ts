import { availableParallelism } from "node:os";
import type { DestinationStream } from "pino";
import { z } from "zod";

const APP_REDIRECT_URI = "meltem://auth";
const CATALOGUE_CACHE_TTL_MS = 1000;
const BROWSING_POOL_SIZE = 8;
/** Each process takes about 250 MB of memory. */
const MAX_DEFAULT_PROCESS_COUNT = 4;

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(16),
  HOST: z.string().default("0.0.0.0"),
  JOB_CONCURRENCY: z.coerce.number().int().min(0).default(4),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  MAIL_FROM: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PROCESS_COUNT: z.coerce
    .number()
    .int()
    .min(1)
    .default(Math.min(availableParallelism(), MAX_DEFAULT_PROCESS_COUNT)),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  // `fetch` refuses credentials with an error that quotes them, and job errors are logged.
  PUSH_WEBHOOK_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine(url => !hasCredentials(new URL(url)), "must not contain a user name or password")
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  TRUSTED_PROXIES: z
    .string()
    .refine(isProxyAddressList, "must be comma-separated IP addresses or CIDR ranges")
    .optional(),
});

export interface AppConfig {
  databaseUrl: string;
  databasePoolSize: number;
  browsingPoolSize: number;
  host: string;
  port: number;
  processCount: number;
  /** Origin without a trailing slash. */
  publicUrl: string;
  jobConcurrency: number;
  logLevel: string;
  /** Receives the JSON log lines in place of stdout. */
  logStream?: DestinationStream;
  mailFrom: string;
  smtpUrl: string;
  pushWebhookUrl: string | null;
  trustedProxies: string | null;
  /** Addresses to which sign-in may redirect: exact strings, or patterns from the dev entry. */
  allowedRedirectUris: (string | RegExp)[];
  corsOrigins: (string | RegExp)[];
  catalogueCacheTtlMs: number;
}

/** An error in the operator's setup, printed as a message without a stack trace. */
export class ConfigurationError extends Error {}

export function parseConfig(environment: NodeJS.ProcessEnv): AppConfig {
  const variables = parseVariables(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    browsingPoolSize: BROWSING_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    processCount: variables.PROCESS_COUNT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    jobConcurrency: variables.JOB_CONCURRENCY,
    logLevel: variables.LOG_LEVEL,
    mailFrom: variables.MAIL_FROM,
    smtpUrl: variables.SMTP_URL,
    pushWebhookUrl: variables.PUSH_WEBHOOK_URL ?? null,
    trustedProxies: variables.TRUSTED_PROXIES ?? null,
    allowedRedirectUris: [APP_REDIRECT_URI],
    corsOrigins: [],
    catalogueCacheTtlMs: CATALOGUE_CACHE_TTL_MS,
  };
}

/** For commands that use the database and nothing else. */
export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseVariables(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    throw new ConfigurationError(`Invalid environment:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function hasCredentials(url: URL): boolean {
  return url.username !== "" || url.password !== "";
}

function isProxyAddressList(text: string): boolean {
  return text.split(",").every(address => proxyAddressSchema.safeParse(address.trim()).success);
}
