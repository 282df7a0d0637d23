import { expect } from "@playwright/test";
import { createRestaurantWithSlot } from "../factories/tables";
import { test, VISITOR_EMAIL } from "../support/fixtures";
import { completeSignIn, getButton, pressButton } from "../support/interactions";

test("acceptance check 1: a guest cannot book, and returns to the slot picker after signing in", async ({
  page,
  openApp,
  administrator,
  inbox,
}) => {
  const { venueId } = await createRestaurantWithSlot(administrator);
  await openApp(`/venues/${venueId}`);

  await pressButton(page, "Reserve a table");
  await expect(page.getByRole("heading", { name: "Sign in to reserve your table" })).toBeVisible();
  await completeSignIn(page, inbox, VISITOR_EMAIL);

  await expect(page.getByRole("heading", { name: "Reserve a table" })).toBeVisible();
  await expect(getButton(page, "Add a guest")).toBeVisible();
});

test("an administrator signs in to the console with a mailed code", async ({
  consolePage,
  openConsole,
  server,
  inbox,
}) => {
  await server.createAdministrator("ece@example.com", "Ece Arslan");
  await openConsole("/");

  await consolePage.getByLabel("Email").fill("ece@example.com");
  await pressButton(consolePage, "Continue");
  await consolePage
    .getByLabel("Six-digit code")
    .fill(await inbox.receiveSignInCode("ece@example.com"));

  await expect(getButton(consolePage, "Account: Ece Arslan")).toBeVisible();
});
