import * as api from "@meltem/api-client";
import type { TestDatabase } from "../../support/database";
import type { MailInbox } from "../../support/mailInbox";
import { startServer, type TestServer } from "../../support/server";
import type { ApiSession } from "../../support/sessions";
import { NOW } from "./demo";

export const HOST = "127.0.0.1";
export const DEMO_ADMINISTRATOR_EMAIL = "admin@meltem.example";

/** The Node options that start a server's clock at `now`. */
export function createClockOptions(now: Date): string[] {
  const clockUrl = new URL(`serverClock.mjs?now=${now.getTime()}`, import.meta.url);
  return [`--import=${clockUrl}`, "--disable-warning=ExperimentalWarning"];
}

export function startDemoServer(database: TestDatabase, inbox: MailInbox): Promise<TestServer> {
  return startServer({
    host: HOST,
    databaseUrl: database.url,
    smtpUrl: inbox.smtpUrl,
    seedsDemoData: true,
    nodeOptions: createClockOptions(NOW),
  });
}

/** By English name. */
export async function listCatalogueIds(session: ApiSession): Promise<Record<string, string>> {
  const { data: venues } = await api.listVenues(session);
  const namedItems = [...venues, ...venues.flatMap(venue => venue.hotel?.roomTypes ?? [])];
  const titledItems = [
    ...(await api.listEvents(session)).data,
    ...(await api.listProgrammes(session)).data,
    ...(await api.listArticles(session)).data,
  ];
  return Object.fromEntries([
    ...namedItems.map(({ name, id }) => [name, id]),
    ...titledItems.map(({ title, id }) => [title, id]),
  ]);
}
