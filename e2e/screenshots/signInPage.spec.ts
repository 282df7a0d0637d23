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

      async function submitEmail(email: string): Promise<void> {
        await page.locator("#email").fill(email);
        await page.keyboard.press("Enter");
      }

      await page.goto(`${url}?${query}`);
      await recorder.takeScreenshot("email");
      await submitEmail("deniz@");
      await recorder.takeScreenshot("invalid-email");
      await submitEmail(`deniz.${language}@example.com`);
      await recorder.takeScreenshot("code");
      await page.locator("#code").fill("000000");
      await recorder.takeScreenshot("wrong-code");
      // A browser cannot open the app's scheme, so the redirect stays on the page.
      await page.route("**/auth/verify", route => route.fulfill({ json: { redirectUrl: "#" } }));
      await page.locator("#code").fill("123456");
      await recorder.takeScreenshot("accepted");
      await page.goto(url);
      await recorder.takeScreenshot("invalid-link");
    });
  });
}
