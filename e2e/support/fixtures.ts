import { updateAccount } from "@meltem/api-client";
import { test as baseTest, expect, type Page } from "@playwright/test";
import { collectBrowserErrors } from "./browserErrors";
import { createTestDatabase, readPostgresUrl, type TestDatabase } from "./database";
import { type MailInbox, startMailInbox } from "./mailInbox";
import { configurePreview, type PreviewServer, startPreviewServer } from "./preview";
import { startServer, type TestServer } from "./server";
import {
  createStaffSession,
  createVisitorSession,
  type StaffSession,
  type VisitorSession,
} from "./sessions";

const ADMINISTRATOR_EMAIL = "selin@example.com";
export const VISITOR_EMAIL = "deniz@example.com";
export const VISITOR_PROFILE = { name: "Deniz Yılmaz", phone: "+905320000000" };

const LAPTOP_VIEWPORT = { width: 1366, height: 820 };

interface WorkerFixtures {
  /** The address on which every server listens. */
  host: string;
  postgresUrl: string;
  preview: PreviewServer;
}

interface TestFixtures {
  database: TestDatabase;
  inbox: MailInbox;
  /** A server of the test's own, on an empty database. */
  server: TestServer;
  administrator: StaffSession;
  visitor: VisitorSession;
  /** Opens `path` of the app in `page` on a new installation, signed in if `visitor` is given. */
  openApp(path: string, visitor?: VisitorSession): Promise<void>;
  /** A laptop-sized page for the staff console, which shares no storage with `page`. */
  consolePage: Page;
  /** Opens `path` of the console in `consolePage`, signed in if `staff` is given. */
  openConsole(path: string, staff?: StaffSession): Promise<void>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  host: ["127.0.0.1", { scope: "worker" }],
  postgresUrl: [readPostgresUrl(), { scope: "worker" }],

  preview: [
    async ({ host }, use) => {
      const preview = await startPreviewServer(host);
      await use(preview);
      preview.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ preview }, use) => use(preview.url),

  async database({ postgresUrl }, use) {
    const database = await createTestDatabase(postgresUrl);
    await use(database);
    await database.drop();
  },

  async inbox({ host }, use) {
    const inbox = await startMailInbox(host);
    await use(inbox);
    await inbox.stop();
  },

  async server({ host, database, inbox }, use) {
    const server = await startServer({
      host,
      databaseUrl: database.url,
      smtpUrl: inbox.smtpUrl,
      seedsDemoData: false,
    });
    await use(server);
    await server.stop();
  },

  async administrator({ server, inbox }, use) {
    await server.createAdministrator(ADMINISTRATOR_EMAIL, "Selin Kaya");
    await use(await createStaffSession(server.url, inbox, ADMINISTRATOR_EMAIL));
  },

  async visitor({ server, inbox }, use) {
    const visitor = await createVisitorSession(server.url, inbox, VISITOR_EMAIL);
    await updateAccount({ ...visitor, body: VISITOR_PROFILE });
    await use(visitor);
  },

  async openApp({ server, preview, page }, use) {
    const errors = collectBrowserErrors(page.context());
    await use(async (path, visitor) => {
      const settings = {
        previewUrl: preview.url,
        apiUrl: server.url,
        sessionToken: visitor?.token,
      };
      // An app that is still running could write its cache into the new storage.
      await page.goto("about:blank");
      await configurePreview(page.context(), settings);
      await page.goto(path);
    });
    expect(errors, "errors in the app").toEqual([]);
  },

  async consolePage({ browser }, use) {
    const context = await browser.newContext({ viewport: LAPTOP_VIEWPORT });
    await use(await context.newPage());
    await context.close();
  },

  async openConsole({ server, consolePage }, use) {
    const errors = collectBrowserErrors(consolePage.context());
    await use(async (path, staff) => {
      if (staff) await consolePage.context().addCookies([staff.cookie]);
      await consolePage.goto(`${server.url}/admin${path}`);
    });
    expect(errors, "errors in the console").toEqual([]);
  },
});
