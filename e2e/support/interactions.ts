import { expect, type Locator, type Page } from "@playwright/test";
import { formatLongDate } from "./dates";
import type { MailInbox } from "./mailInbox";

type AccessibleName = string | RegExp;

export function getButton(page: Page, name: AccessibleName): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** Skips the screens that the navigator keeps mounted below the current one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getVisibleLabel(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function pressButton(page: Page, name: AccessibleName): Promise<void> {
  await getButton(page, name).click();
}

export async function selectRadio(page: Page, name: AccessibleName): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

/** `date` must be in the month that the calendar shows, or in the next. */
export async function selectCalendarDate(page: Page, date: string): Promise<void> {
  const day = getButton(page, formatLongDate(date));
  await expect(getButton(page, /^15 \w+ \d{4}/)).toBeVisible();
  if (await day.isHidden()) await pressButton(page, "Next month");
  await day.click();
}

export async function selectChildAges(page: Page, ages: number[]): Promise<void> {
  for (const [index, age] of ages.entries()) {
    await pressButton(page, new RegExp(`^Age of child ${index + 1}`));
    await selectRadio(page, `Age ${age}`);
  }
}

/** Submits the app's sign-in screen, and returns the server's page that asks for the code. */
export async function openSignInPage(page: Page, email: string): Promise<Page> {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  const [popup] = await Promise.all([page.waitForEvent("popup"), pressButton(page, "Continue")]);
  return popup;
}

export async function completeSignIn(page: Page, inbox: MailInbox, email: string): Promise<void> {
  const signInPage = await openSignInPage(page, email);
  await signInPage.getByLabel("Six-digit code").fill(await inbox.receiveSignInCode(email));
  await expect(getButton(page, "Keep browsing")).toBeHidden();
}
