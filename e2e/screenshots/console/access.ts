import type { ConsoleScenarios } from "./ConsoleDriver";

export const ACCESS_SCENARIOS: ConsoleScenarios = {
  async "sign-in"(driver) {
    const { common, signIn } = driver.text;
    await driver.page.context().clearCookies();
    await driver.blockRequests(({ pathname }) => pathname === "/staff/me");
    await driver.openPage("/");
    await driver.captureState("start-loading");
    await driver.failBlockedRequests();
    await driver.captureState("start-failed");
    await driver.pressButton(common.retry);
    await driver.captureState("sign-in");

    await driver.stubResponse("/staff/auth/code", {});
    await driver.refuseWrites("/staff/auth/verify", {
      status: 422,
      code: "sign_in_code_incorrect",
    });
    await driver.fillField(common.email, "defne@meltem.example");
    await driver.pressButton(signIn.sendCode);
    await driver.fillField(signIn.code, "204815");
    await driver.captureState("sign-in-wrong-code");
  },

  async "team dialogs"(driver) {
    const { common, team } = driver.text;
    await driver.openPage("/team");
    const buttonLabels = {
      invite: team.invite.title,
      edit: team.edit.title,
      remove: team.remove.label,
    };
    for (const [name, label] of Object.entries(buttonLabels)) {
      await driver.pressButton(label);
      await driver.captureState(`team-${name}`);
      await driver.pressButton(common.cancel);
    }
  },

  async "unavailable pages"(driver) {
    const { shell } = driver.text;
    await driver.openPage("/missing");
    await driver.pressButton(shell.account);
    await driver.captureState("not-found-account-menu");

    await driver.page.route("**/assets/EnquiriesPage-*.js", route => route.abort());
    await driver.openPage("/enquiries");
    await driver.page.getByText(shell.crash.title).waitFor();
    await driver.captureState("crash");

    await driver.overrideFields("/staff/me", { role: "door" });
    await driver.openPage("/team");
    await driver.captureState("forbidden");
    await driver.page.context().setOffline(true);
    await driver.captureState("offline");
  },
};
