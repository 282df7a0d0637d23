import path from "node:path";
import { expect, type Page, type Request } from "@playwright/test";
import { OUTPUT_DIRECTORY } from "../demo/demo";

const STABLE_FRAME_COUNT = 10;
const ANNOUNCEMENT_PREFIX = "Announcement: ";
/** Logged by Chromium, and by libraries that have no full browser implementation. */
const THIRD_PARTY_LOG_PATTERNS = [
  /^Failed to load resource/,
  /^Animated: `useNativeDriver`/,
  /^The camera stream is only accessible/,
];

/** Takes screenshots of a page once it has stopped changing, and records what it logs. */
export class PageRecorder {
  readonly announcements: string[] = [];
  private readonly consoleProblems: string[] = [];
  private readonly pendingRequests = new Set<Request>();

  /** `filePrefix` is relative to the output directory. */
  constructor(
    private readonly page: Page,
    private readonly filePrefix: string,
  ) {
    page.on("request", request => this.pendingRequests.add(request));
    page.on("requestfinished", request => this.ignoreRequest(request));
    page.on("requestfailed", request => this.ignoreRequest(request));
    page.on("pageerror", error => this.consoleProblems.push(String(error.stack)));
    page.on("console", message => {
      const text = message.text();
      const isProblem = message.type() === "error" || message.type() === "warning";
      if (text.startsWith(ANNOUNCEMENT_PREFIX)) {
        this.announcements.push(text.slice(ANNOUNCEMENT_PREFIX.length));
      } else if (isProblem && !THIRD_PARTY_LOG_PATTERNS.some(pattern => pattern.test(text))) {
        this.consoleProblems.push(text);
      }
    });
  }

  /** Stops `waitUntilIdle` from waiting for `request`. */
  ignoreRequest(request: Request): void {
    this.pendingRequests.delete(request);
  }

  /** Returns the errors and warnings that were logged since the last call or screenshot. */
  takeConsoleProblems(): string[] {
    return this.consoleProblems.splice(0);
  }

  async waitUntilIdle(): Promise<void> {
    do {
      await expect
        .poll(() => [...this.pendingRequests].map(request => request.url()), { intervals: [25] })
        .toEqual([]);
      await this.page.evaluate(waitForStableDocument, STABLE_FRAME_COUNT);
    } while (this.pendingRequests.size > 0);
  }

  async takeScreenshot(name: string, { fullPage = false } = {}): Promise<void> {
    await this.waitUntilIdle();
    await this.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${this.filePrefix}-${name}.png`),
      // Completes CSS transitions, such as a picture's fade-in.
      animations: "disabled",
      fullPage,
    });
    expect.soft(this.takeConsoleProblems(), `console output of ${name}`).toEqual([]);
  }
}

/** Runs in the browser. Resolves after `frameCount` consecutive frames without a DOM mutation. */
async function waitForStableDocument(frameCount: number): Promise<void> {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document, { subtree: true, childList: true, attributes: true });
  while (stableFrameCount < frameCount) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
  }
  observer.disconnect();
}
