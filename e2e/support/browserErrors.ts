import type { BrowserContext } from "@playwright/test";

/** Returns a list that receives each uncaught exception, logged error and 5xx response. */
export function collectBrowserErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on("weberror", webError => errors.push(String(webError.error().stack)));
  context.on("response", response => {
    if (response.status() >= 500) errors.push(`HTTP ${response.status()} from ${response.url()}`);
  });
  context.on("console", message => {
    // Chromium itself logs this for each 4xx response and for each request made offline.
    const isNetworkLog = message.text().startsWith("Failed to load resource");
    if (message.type() === "error" && !isNetworkLog) errors.push(message.text());
  });
  return errors;
}
