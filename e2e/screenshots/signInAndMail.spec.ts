import { randomBytes } from "node:crypto";
import { test } from "@playwright/test";
import { readDemo } from "./demo/demo";
import { PageRecorder } from "./support/PageRecorder";
import { PHONES } from "./support/phones";

for (const { name, language, viewport } of PHONES) {
  test.describe(name, () => {
    test.use({ viewport, locale: language });

    test("sign-in-page", async ({ page }) => {
      const recorder = new PageRecorder(page, `${name}/sign-in-page`);
      const url = `${readDemo().apiUrl}/auth/authorize`;
      const query = new URLSearchParams({
        response_type: "code",
        client_id: "meltem-app",
        redirect_uri: "meltem://auth",
        code_challenge: randomBytes(32).toString("base64url"),
        code_challenge_method: "S256",
        state: "state",
        ui_locales: language,
      });

      await page.goto(`${url}?${query}`);
      await recorder.takeScreenshot("email");
      await page.locator("#email").fill(`deniz.${language}@example.com`);
      await page.keyboard.press("Enter");
      await recorder.takeScreenshot("code");
      await page.locator("#code").fill("000000");
      await recorder.takeScreenshot("wrong-code");
      await page.goto(url);
      await recorder.takeScreenshot("invalid-link");
    });

    test("mail", async ({ page }) => {
      const recorder = new PageRecorder(page, `${name}/mail`);
      for (const [mailName, html] of Object.entries(readDemo().visitors[language].mails)) {
        await page.setContent(html);
        await recorder.takeScreenshot(mailName, { fullPage: true });
      }
    });
  });
}
