import { once } from "node:events";
import { fileURLToPath } from "node:url";
import type { BrowserContext, Page } from "@playwright/test";
import express from "express";
import getPort from "get-port";

const EXPORT_DIRECTORY = fileURLToPath(new URL("../../client/dev/preview/dist", import.meta.url));

export interface PreviewServer {
  url: string;
  stop(): void;
}

interface PreviewSettings {
  previewUrl: string;
  apiUrl: string;
  /** Omitted for a guest. */
  sessionToken?: string;
}

/** Serves the static export of the app's browser preview. */
export async function startPreviewServer(host: string): Promise<PreviewServer> {
  const port = await getPort({ host });
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile("index.html", { root: EXPORT_DIRECTORY }))
    .listen(port, host);
  await once(server, "listening");
  return { url: `http://${host}:${port}`, stop: () => server.close().closeAllConnections() };
}

/** Replaces the storage of `context`, so call it before the first navigation. */
export async function configurePreview(
  context: BrowserContext,
  { previewUrl, apiUrl, sessionToken }: PreviewSettings,
): Promise<void> {
  const localStorage = [{ name: "apiUrl", value: apiUrl }];
  if (sessionToken) localStorage.push({ name: "sessionToken", value: sessionToken });
  await context.setStorageState({ cookies: [], origins: [{ origin: previewUrl, localStorage }] });
  // NetInfo follows `context.setOffline` only where the Network Information API is absent.
  await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, "connection"));
}

/** A cold start without a network. The export still loads, as an installed app's bundle does. */
export async function restartAppOffline(page: Page): Promise<void> {
  await page.route("/**", async route => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
  await page.reload();
}
