import { AxeBuilder } from "@axe-core/playwright";
import type { Problem } from "@meltem/api-client";
import { expect, type Locator, type Page, type Route } from "@playwright/test";
import { en } from "../../../admin/src/locales/en";
import { tr } from "../../../admin/src/locales/tr";
import { type Language, resolveIds } from "../demo/demo";
import { createTextPattern } from "../support/AppDriver";
import { PageRecorder } from "../support/PageRecorder";

export type ConsoleScenarios = Record<string, (driver: ConsoleDriver) => Promise<void>>;

type ProblemFields = Partial<Problem> & Pick<Problem, "status" | "code">;

export const SERVER_ERROR: ProblemFields = { status: 500, code: "internal_error" };

/** Operates the staff console, and the network between it and the API. */
export class ConsoleDriver {
  readonly text: typeof en;
  private readonly recorder: PageRecorder;
  private readonly blockedRoutes: Route[] = [];

  /** `ids` resolves each `{name}` in a path. */
  constructor(
    readonly page: Page,
    language: Language,
    private readonly apiUrl: string,
    private readonly ids: Record<string, string> = {},
  ) {
    this.text = { en, tr }[language];
    this.recorder = new PageRecorder(page, `console/${language}`);
  }

  async openPage(path: string): Promise<void> {
    await this.page.goto(`${this.apiUrl}/admin${resolveIds(path, this.ids)}`);
    await this.page.locator("#root > :not(style)").first().waitFor({ state: "attached" });
    await this.recorder.waitUntilIdle();
  }

  /** The first match in the topmost dialog, or else on the page. `{{…}}` is a wildcard. */
  async locateControl(role: Parameters<Page["getByRole"]>[0], label: string): Promise<Locator> {
    const dialog = this.page.getByRole("dialog").last();
    const container = (await dialog.isVisible()) ? dialog : this.page;
    return container.getByRole(role, { name: createTextPattern(label) }).first();
  }

  async clickControl(role: Parameters<Page["getByRole"]>[0], label: string): Promise<void> {
    await (await this.locateControl(role, label)).click();
  }

  pressButton(label: string): Promise<void> {
    return this.clickControl("button", label);
  }

  async fillField(label: string, value: string): Promise<void> {
    await (await this.locateControl("textbox", label)).fill(value);
  }

  async selectOption(label: string, optionName: string | RegExp): Promise<void> {
    await this.clickControl("combobox", label);
    await this.page.getByRole("option", { name: optionName }).first().click();
  }

  /** Leaves the requests unanswered until `failBlockedRequests` is called. */
  async blockRequests(isBlocked: (url: URL) => boolean): Promise<void> {
    await this.page.route(isBlocked, route => {
      this.blockedRoutes.push(route);
      this.recorder.ignoreRequest(route.request());
    });
  }

  async failBlockedRequests(): Promise<void> {
    await Promise.all(this.blockedRoutes.splice(0).map(route => sendProblem(route, SERVER_ERROR)));
    await this.page.unrouteAll();
  }

  /** Answers every write to `pathGlob`, which therefore never reaches the server. */
  async refuseWrites(pathGlob: string, problem: ProblemFields): Promise<void> {
    await this.page.route(this.apiUrl + pathGlob, route =>
      route.request().method() === "GET" ? route.fallback() : sendProblem(route, problem),
    );
  }

  async stubResponse(pathGlob: string, json: unknown): Promise<void> {
    const body = JSON.stringify(json, (_key, value) =>
      typeof value === "string" ? resolveIds(value, this.ids) : value,
    );
    await this.page.route(this.apiUrl + pathGlob, route =>
      route.fulfill({ body, contentType: "application/json" }),
    );
  }

  /** Replaces fields of the object that the server answers a read with. */
  async overrideFields(pathGlob: string, fields: object): Promise<void> {
    await this.page.route(this.apiUrl + pathGlob, async route => {
      const response = await route.fetch();
      await route.fulfill({ json: { ...(await response.json()), ...fields } });
    });
  }

  /** Takes a screenshot, and checks that what it shows is accessible and fits the window. */
  async captureState(name: string, { fullPage = false } = {}): Promise<void> {
    await this.recorder.takeScreenshot(name, { fullPage });
    const overflowPixels = await this.page.evaluate(
      () => document.documentElement.scrollWidth - window.innerWidth,
    );
    expect.soft(overflowPixels, `horizontal overflow of ${name}`).toBe(0);
    expect.soft(await this.listViolations(), `accessibility of ${name}`).toEqual([]);
  }

  private async listViolations(): Promise<string[]> {
    const hasDialog = (await this.page.locator("[aria-modal]").count()) > 0;
    const { violations } = await new AxeBuilder({ page: this.page })
      .options({ resultTypes: ["violations"], selectors: false })
      .include(hasDialog ? "[aria-modal]" : "html")
      // The default mode opens a second page for each run, which only frames need.
      .setLegacyMode()
      .analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  }
}

function sendProblem(route: Route, problem: ProblemFields): Promise<void> {
  const { status, code } = problem;
  return route.fulfill({ status, json: { title: code, detail: code, ...problem } });
}
