import type { MapGraph } from "@meltem/api-client";
import { expect, type Locator, type Page, type Route } from "@playwright/test";
import {
  listContrastViolations,
  listControlViolations,
  locateControls,
  locateReachable,
} from "./accessibility";
import type { PageRecorder } from "./PageRecorder";
import type { Phone } from "./phones";

const PROBLEM_STATUSES = { internal_error: 500, capacity_unavailable: 409 };

export type ProblemCode = keyof typeof PROBLEM_STATUSES;

/** Matches a text that starts with `template`, a translation in which `{{…}}` is a wildcard. */
export function createTextPattern(template: string): RegExp {
  const literals = template.split(/\{\{\w+\}\}/).map(part => part.replace(/[.?()+]/g, "\\$&"));
  return new RegExp(`^${literals.join(".+")}($|[,:])`);
}

/** Operates the app's preview, and the network between it and the API. */
export class AppDriver {
  private readonly blockedRoutes: Route[] = [];
  private isBlocking = false;

  constructor(
    readonly page: Page,
    readonly recorder: PageRecorder,
    private readonly apiUrl: string,
    private readonly phone: Phone,
  ) {}

  locateControl(label: string): Locator {
    return this.page.getByLabel(createTextPattern(label)).and(locateControls(this.page)).first();
  }

  /** Leaves API requests unanswered until `failRequests` is called. */
  async blockRequests(): Promise<void> {
    this.isBlocking = true;
    await this.page.route(`${this.apiUrl}/**`, route => {
      this.blockedRoutes.push(route);
      this.recorder.ignoreRequest(route.request());
    });
  }

  /** `pathGlob` has no leading slash. */
  async failRequests(pathGlob: string, code: ProblemCode): Promise<void> {
    this.isBlocking = false;
    const status = PROBLEM_STATUSES[code];
    const json = { type: "about:blank", title: code, detail: code, status, code };
    await this.page.route(`${this.apiUrl}/${pathGlob}`, route => route.fulfill({ status, json }));
    await Promise.all(this.blockedRoutes.splice(0).map(route => route.fulfill({ status, json })));
  }

  async stubResponse(path: string, json: unknown): Promise<void> {
    await this.page.route(`${this.apiUrl}/${path}`, route => route.fulfill({ json }));
  }

  async transformMapGraph(transform: (graph: MapGraph) => MapGraph): Promise<void> {
    await this.page.route(`${this.apiUrl}/map/graph`, async route => {
      const response = await route.fetch();
      await route.fulfill({ json: transform(await response.json()) });
    });
  }

  /** Takes a screenshot, and checks that what it shows is accessible. */
  async captureState(name: string): Promise<void> {
    if (!this.isBlocking) {
      await expect(locateReachable(this.page, "[role=progressbar]")).toHaveCount(0);
    }
    await this.recorder.takeScreenshot(name);
    const violations = await listControlViolations(this.page);
    if (this.phone.checksContrast) violations.push(...(await listContrastViolations(this.page)));
    expect.soft(violations, `accessibility of ${name}`).toEqual([]);
    expect.soft(await this.listUnannouncedAlerts(), `unannounced alerts of ${name}`).toEqual([]);
  }

  /** A phone's screen reader reads an alert by itself only if the app announces it. */
  private async listUnannouncedAlerts(): Promise<string[]> {
    const alerts = await locateReachable(this.page, "[role=alert], [role=status]").allInnerTexts();
    const announcedText = this.recorder.announcements.join("\n");
    return alerts.flatMap(text => text.split("\n")).filter(line => !announcedText.includes(line));
  }
}
