import { expect } from "@playwright/test";
import { createEnquiry } from "../factories/enquiries";
import { createResidence } from "../factories/venues";
import { test, VISITOR_PROFILE } from "../support/fixtures";
import { getVisibleText, pressButton } from "../support/interactions";

test("acceptance check 11: a 5-character message shows an error and sends nothing", async ({
  page,
  openApp,
  administrator,
  visitor,
}) => {
  const residence = await createResidence(administrator);
  await openApp(`/residences/${residence.id}`, visitor);

  await pressButton(page, "Enquire");
  await page.getByRole("textbox", { name: "Message" }).fill("Hello");
  await pressButton(page, "Send enquiry");

  await expect(page.getByRole("alert")).toHaveText("Write between 10 and 1000 characters");
  const requests = (await page.requests()).map(request => `${request.method()} ${request.url()}`);
  expect(requests).not.toContain(`POST ${visitor.baseURL}/enquiries`);
});

test("an answer written in the console reaches the visitor by mail and in the app", async ({
  page,
  openApp,
  consolePage,
  openConsole,
  inbox,
  administrator,
  visitor,
}) => {
  const answer = "Yes, please come at ten.";
  await createEnquiry(visitor, await createResidence(administrator));
  await openConsole("/enquiries", administrator);

  await consolePage.getByRole("button", { name: VISITOR_PROFILE.name }).click();
  await consolePage.getByLabel("Your reply").fill(answer);
  await pressButton(consolePage, "Send reply");

  const message = await inbox.receiveMessage(visitor.email, /^Your enquiry has an answer/);
  expect(message.text).toContain(answer);
  await openApp("/enquiries", visitor);
  await expect(getVisibleText(page, "Answered")).toBeVisible();
  await expect(getVisibleText(page, answer)).toBeVisible();
});
