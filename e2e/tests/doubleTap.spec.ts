import * as api from "@meltem/api-client";
import { expect } from "@playwright/test";
import { test } from "../support/fixtures";
import { getButton, pressButton } from "../support/interactions";

const TAP_DURATION_MS = 80;

test("a double tap does not press the button that a sheet puts under the finger", async ({
  page,
  openApp,
  visitor,
}) => {
  await openApp("/account/delete", visitor);

  await getButton(page, "Delete account").dblclick({ delay: TAP_DURATION_MS });

  await pressButton(page, "Close");
  expect((await api.getAccount(visitor)).data.email).toBe(visitor.email);
});

test("a double tap does not press the button that the next screen puts under the finger", async ({
  page,
  openApp,
  visitor,
}) => {
  await openApp("/account", visitor);
  await pressButton(page, "Privacy notice");

  await getButton(page, "Back").dblclick({ delay: TAP_DURATION_MS });

  await expect(page.getByRole("heading", { name: "Account" })).toBeVisible();
});
