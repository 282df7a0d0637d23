import { type Page, test } from "@playwright/test";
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

/** Writes the storage that the app reads at launch, and returns the scenario's URL. */
async function prepareLaunch(page: Page, phone: Phone, scenario: Scenario): Promise<string> {
  const { previewUrl, apiUrl, catalogueIds, visitors, newcomerToken } = readDemo();
  const visitor = visitors[phone.language];
  const ids = { ...catalogueIds, ...visitor.bookingIds };
  const tokens = { visitor: visitor.token, newcomer: newcomerToken, guest: undefined };
  const sessionToken = tokens[scenario.account ?? "visitor"];
  const storage: Record<string, string> = { fontScale: String(phone.fontScale) };
  for (const [name, value] of Object.entries(scenario.preferences ?? {})) {
    storage[`preference-${name}`] = resolveIds(JSON.stringify(value), ids);
  }

  await configurePreview(page.context(), { previewUrl, apiUrl, sessionToken });
  await page.clock.setSystemTime(NOW);
  await page.addInitScript(items => {
    Object.assign(localStorage, items);
    // On a slow machine, the app's request timeout would end a loading state before its capture.
    Reflect.deleteProperty(XMLHttpRequest.prototype, "timeout");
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
  await app.recorder.waitUntilIdle();
  await app.page.unrouteAll();
  await context.setOffline(false);
  await app.captureState("loaded");
  await context.setOffline(true);
  await app.captureState("offline");
  await context.setOffline(false);
  await app.recorder.waitUntilIdle();
}

for (const phone of [...PHONES, LARGE_TEXT_PHONE]) {
  test.describe(phone.name, () => {
    test.use({ viewport: phone.viewport, locale: phone.language });

    for (const scenario of listScenarios(phone)) {
      test(scenario.name, async ({ page }) => {
        const recorder = new PageRecorder(page, `${phone.name}/${scenario.name}`);
        const app = new AppDriver(page, recorder, readDemo().apiUrl);
        const url = await prepareLaunch(page, phone, scenario);

        if (scenario.networkStates && phone.fontScale === 1) {
          await captureNetworkStates(app, url);
        } else {
          await launchApp(page, url);
          await app.captureState("loaded");
        }
        for (const [name, actions] of Object.entries(scenario.states ?? {})) {
          for (const runAction of actions) await runAction(app);
          await app.captureState(name);
        }
      });
    }
  });
}
