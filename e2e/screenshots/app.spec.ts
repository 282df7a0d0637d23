import { test as baseTest, expect, type Page } from "@playwright/test";
import { configurePreview } from "../support/preview";
import { NOW, readDemo, resolveIds } from "./demo/demo";
import { listAccountScenarios } from "./screens/account";
import { listBookingScenarios } from "./screens/bookings";
import { listDirectoryScenarios } from "./screens/directory";
import { listEventScenarios } from "./screens/events";
import { listMapScenarios } from "./screens/map";
import { listPlanScenarios } from "./screens/plan";
import type { Scenario } from "./screens/Scenario";
import { listStayScenarios } from "./screens/stay";
import { AppDriver } from "./support/AppDriver";
import { locateControls } from "./support/accessibility";
import { PageRecorder } from "./support/PageRecorder";
import { LARGE_TEXT_PHONE, PHONES, type Phone } from "./support/phones";
import { loadTranslations } from "./support/translations";

// A worker keeps one page, so that Chromium compiles the app's bundle only once.
const test = baseTest.extend<object, { appPage: Page }>({
  appPage: [
    async ({ browser }, use) => {
      const context = await browser.newContext({ reducedMotion: "reduce" });
      await configurePreview(context, readDemo());
      await context.clock.setSystemTime(NOW);
      // On a slow machine, the app's request timeout would end a loading state before its capture.
      await context.addInitScript(() =>
        Reflect.deleteProperty(XMLHttpRequest.prototype, "timeout"),
      );
      await use(await context.newPage());
      await context.close();
    },
    { scope: "worker" },
  ],
});

function listScenarios({ language, fontScale }: Phone): Scenario[] {
  const text = loadTranslations(language);
  const scenarios = [
    ...listDirectoryScenarios(text),
    ...listEventScenarios(text),
    ...listStayScenarios(text),
    ...listBookingScenarios(text),
    ...listMapScenarios(text),
    ...listPlanScenarios(text),
    ...listAccountScenarios(text),
  ];
  return scenarios.filter(scenario => fontScale === 1 || scenario.largeText);
}

/** Replaces the storage that the app reads at launch, and returns the scenario's URL. */
async function prepareLaunch(page: Page, phone: Phone, scenario: Scenario): Promise<string> {
  const { previewUrl, apiUrl, catalogueIds, visitors, newcomerToken } = readDemo();
  const visitor = visitors[phone.language];
  const ids = { ...catalogueIds, ...visitor.bookingIds };
  const tokens = { visitor: visitor.token, newcomer: newcomerToken, guest: undefined };
  const sessionToken = tokens[scenario.account ?? "visitor"];
  const storage: Record<string, string> = { apiUrl, fontScale: String(phone.fontScale) };
  if (sessionToken) storage.sessionToken = sessionToken;
  for (const [name, value] of Object.entries({ locale: phone.language, ...scenario.preferences })) {
    storage[`preference-${name}`] = resolveIds(JSON.stringify(value), ids);
  }

  // A document of the same origin, in which the previous launch no longer writes its cache.
  await page.goto(`${previewUrl}/metadata.json`);
  await page.evaluate(items => {
    localStorage.clear();
    Object.assign(localStorage, items);
  }, storage);
  return previewUrl + resolveIds(scenario.path, ids);
}

async function launchApp(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await locateControls(page).first().waitFor();
}

/** One launch shows every state, because the app refetches when it reconnects. */
async function captureNetworkStates(app: AppDriver, url: string): Promise<void> {
  const context = app.page.context();
  await app.blockRequests();
  await launchApp(app.page, url);
  await app.captureState("loading");
  await app.failRequests("**", "internal_error");
  await app.captureState("failed");
  await context.setOffline(true);
  await app.captureState("offline-uncached");
  await app.page.unrouteAll();
  await context.setOffline(false);
  await app.captureState("loaded");
  await context.setOffline(true);
  await app.captureState("offline");
  await context.setOffline(false);
  await app.recorder.waitUntilIdle();
}

async function captureScenario(page: Page, phone: Phone, scenario: Scenario): Promise<void> {
  await page.setViewportSize(phone.viewport);
  const url = await prepareLaunch(page, phone, scenario);
  const recorder = new PageRecorder(page, `${phone.name}/${scenario.name}`);
  const app = new AppDriver(page, recorder, readDemo().apiUrl, phone);

  for (const [path, json] of Object.entries(scenario.responses ?? {})) {
    await app.stubResponse(path, json);
  }
  if (scenario.transformMapGraph) await app.transformMapGraph(scenario.transformMapGraph);
  if (scenario.networkStates && phone.fontScale === 1) {
    await captureNetworkStates(app, url);
  } else {
    await launchApp(page, url);
    if (scenario.crashes) await expect.poll(() => recorder.takeConsoleProblems()).not.toEqual([]);
    await app.captureState("loaded");
  }
  for (const [name, actions] of Object.entries(scenario.states ?? {})) {
    for (const runAction of actions) await runAction(app);
    await app.captureState(name);
  }
}

test.afterEach(async ({ appPage }) => {
  await appPage.unrouteAll({ behavior: "ignoreErrors" });
  await appPage.context().clearPermissions();
  appPage.removeAllListeners();
});

for (const phone of [...PHONES, LARGE_TEXT_PHONE]) {
  test.describe(phone.name, () => {
    for (const scenario of listScenarios(phone)) {
      test(scenario.name, ({ appPage }) => captureScenario(appPage, phone, scenario));
    }
  });
}
