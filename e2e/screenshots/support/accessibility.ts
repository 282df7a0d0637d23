import { AxeBuilder } from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";

const MIN_TARGET_POINTS = 44;
/** Screens below the current one, and the screen behind a sheet. */
const HIDDEN_SELECTOR = '[aria-hidden="true"]';
// react-native-web gives every pressable a tabindex.
const CONTROL_SELECTOR = "[tabindex], button, a[href], input, textarea";

/** The matches of `selector` that a screen reader can reach. */
export function locateReachable(page: Page, selector: string): Locator {
  return page.locator(`:is(${selector}):not(${HIDDEN_SELECTOR}, ${HIDDEN_SELECTOR} *):visible`);
}

export function locateControls(page: Page): Locator {
  return locateReachable(page, CONTROL_SELECTOR);
}

/** Checks each control's role, name and target size. */
export async function listControlViolations(page: Page): Promise<string[]> {
  const controls = await locateControls(page).evaluateAll((elements: HTMLElement[]) =>
    elements.map(element => ({
      name: element.ariaLabel || element.textContent,
      html: element.outerHTML,
      hasRole: !element.matches("div:not([role])"),
      isInline: getComputedStyle(element).display === "inline",
      size: Math.min(element.offsetWidth, element.offsetHeight),
    })),
  );
  const violations: string[] = [];
  for (const { name, html, hasRole, isInline, size } of controls) {
    if (!name) violations.push(`No name: ${html}`);
    if (!hasRole) violations.push(`No role: ${name}`);
    // WCAG exempts a link inside a sentence from the minimum size.
    if (size < MIN_TARGET_POINTS && !isInline) violations.push(`${size}-point target: ${name}`);
  }
  return violations;
}

export async function listContrastViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: ["color-contrast"], resultTypes: ["violations"], selectors: false })
    .exclude(HIDDEN_SELECTOR)
    // The default mode opens a second page for each run, which only frames need.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map(node => `${node.failureSummary} ${node.html}`),
  );
}
