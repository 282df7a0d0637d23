import { type AppConfig, ConfigurationError } from "./app-config.js";

const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** Refuses settings that would send visitors' data over a network unencrypted. */
export function assertProductionConfig(config: AppConfig): void {
  if (!config.publicUrl.startsWith("https:")) {
    throw new ConfigurationError(`PUBLIC_URL must use https, received ${config.publicUrl}`);
  }
  const { pushWebhookUrl } = config;
  if (pushWebhookUrl && !pushWebhookUrl.startsWith("https:") && !isLoopbackUrl(pushWebhookUrl)) {
    throw new ConfigurationError("PUSH_WEBHOOK_URL must use https unless its host is loopback");
  }
}

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAME_PATTERN.test(new URL(url).hostname);
}
