import { expect } from "@playwright/test";
import { type AppDriver, createTextPattern, type ProblemCode } from "./AppDriver";
import { locateReachable } from "./accessibility";

export type Action = (app: AppDriver) => Promise<void>;

/** Presses the first control with each of `labels` in turn. */
export function press(...labels: string[]): Action {
  return async app => {
    for (const label of labels) {
      // Playwright scrolls before it retries a covered control, which would shift the picture.
      await app.page.getByTestId("double-tap-guard").first().waitFor({ state: "detached" });
      await app.locateControl(label).click();
      await app.recorder.waitUntilIdle();
    }
  };
}

export function fillField(label: string, value: string): Action {
  return app => app.locateControl(label).fill(value);
}

/** Without this, Chromium refuses the prompt itself, and remembers that in later tests. */
export function denyPermissions(): Action {
  return app => app.page.context().grantPermissions([]);
}

export function blockRequests(): Action {
  return app => app.blockRequests();
}

export function failRequests(pathGlob: string, code: ProblemCode = "internal_error"): Action {
  return app => app.failRequests(pathGlob, code);
}

export function expectAnnouncement(template: string): Action {
  return async app => {
    const expected = expect.stringMatching(createTextPattern(template));
    await expect.poll(() => app.recorder.announcements).toContainEqual(expected);
  };
}

/** Scrolls each vertical list by `pageCount` times its own height. */
export function scrollPages(pageCount: number): Action {
  return app =>
    locateReachable(app.page, "div").evaluateAll((elements, count) => {
      for (const element of elements) {
        if (getComputedStyle(element).overflowY !== "auto") continue;
        element.scrollTop += count * element.clientHeight;
      }
    }, pageCount);
}
