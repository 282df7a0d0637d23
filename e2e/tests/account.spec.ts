import { expect } from "@playwright/test";
import { bookTable } from "../factories/bookings";
import { createRestaurantWithSlot } from "../factories/tables";
import { test, VISITOR_PROFILE } from "../support/fixtures";
import {
  completeSignIn,
  getButton,
  getVisibleText,
  pressButton,
  selectTab,
} from "../support/interactions";

test("acceptance check 12: deletion signs out, and signing in again gives an empty profile", async ({
  page,
  openApp,
  inbox,
  visitor,
}) => {
  await openApp("/account", visitor);
  await expect(getVisibleText(page, VISITOR_PROFILE.name)).toBeVisible();

  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete for good");

  await expect(page.getByRole("heading", { name: "Welcome to Meltem" })).toBeVisible();
  await pressButton(page, "Sign in");
  await completeSignIn(page, inbox, visitor.email);
  await pressButton(page, `Profile, Add your name, ${visitor.email}`);
  await expect(page.getByLabel("Full name")).toHaveValue("");
  await expect(page.getByLabel("Phone")).toHaveValue("");
});

test("a second person who signs in on the phone sees nothing of the first", async ({
  page,
  openApp,
  inbox,
  administrator,
  visitor,
}) => {
  const booking = await bookTable(visitor, await createRestaurantWithSlot(administrator));
  await openApp("/bookings", visitor);
  await expect(getButton(page, /İskele Balık/)).toBeVisible();

  await selectTab(page, "Home");
  await pressButton(page, "Account");
  await pressButton(page, "Sign out");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await pressButton(page, "Sign in");
  await completeSignIn(page, inbox, "ada@example.com");
  await pressButton(page, "Back");
  await selectTab(page, "Bookings");

  await expect(getVisibleText(page, "No bookings yet – explore")).toBeVisible();
  const storedData = JSON.stringify(await page.context().storageState());
  for (const privateValue of [visitor.token, visitor.email, VISITOR_PROFILE.name, booking.code]) {
    expect(storedData).not.toContain(privateValue);
  }
});
