import { createAccount } from "@dev/mock-server/factories/account";
import { switchToTurkish, toggleSwitch } from "@test/account";
import { setNetwork } from "@test/device";
import { completeSignIn, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen, waitFor } from "@testing-library/react-native";
import config from "../../../app.config";

const SIGNED_IN = { path: "/account", signedIn: true };

test("a guest signs in from Account and sees their profile", async () => {
  await renderApp({ path: "/account" });

  await pressButton("Sign in");
  await completeSignIn();

  const name = "Profile, Deniz Aksoy, deniz@example.com";
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

test("a guest is offered neither sign-out nor deletion", async () => {
  await renderApp({ path: "/account" });

  await screen.findByRole("heading", { name: "Welcome to Meltem" });
  expect(screen.queryAllByRole("button", { name: /Sign out|Delete/ })).toHaveLength(0);
});

test("the app's version is shown", async () => {
  await renderApp({ path: "/account" });

  expect(screen.getByText(`Meltem · Version ${config.version}`)).toBeOnTheScreen();
});

test.each([
  "Saved places",
  "Waiting list",
  "My enquiries",
  "Notification settings",
  "Privacy notice",
])("%s opens its screen", async name => {
  await renderApp(SIGNED_IN);

  await pressButton(name);

  expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
});

test("a profile that failed to load can be retried", async () => {
  const fault = { code: "internal_error", route: "GET /account" };
  const { server } = await renderApp({ ...SIGNED_IN, state: { fault } });
  await screen.findByRole("alert");
  server.state.fault = null;

  await pressButton("Try again");

  expect(await screen.findByText("Deniz Aksoy")).toBeOnTheScreen();
});

test("the step-free choice survives a restart", async () => {
  const { restartApp } = await renderApp(SIGNED_IN);
  await toggleSwitch(/^Step-free routes/);

  await restartApp();

  expect(screen.getByRole("switch", { name: /^Step-free routes/ })).toBeChecked();
});

describe("language", () => {
  test("it switches at once, also offline", async () => {
    await renderApp({ path: "/account", network: "offline" });

    await switchToTurkish();

    expect(await screen.findByRole("heading", { name: "Hesap" })).toBeOnTheScreen();
  });

  test("it is saved to the account", async () => {
    const { server } = await renderApp(SIGNED_IN);

    await switchToTurkish();

    await waitFor(() => expect(server.state.accounts[0].locale).toBe("tr"));
  });

  test("a change made offline is saved at the next online launch", async () => {
    const { server, restartApp } = await renderApp(SIGNED_IN);
    await screen.findByText("Deniz Aksoy");
    setNetwork("offline");
    await switchToTurkish();
    expect(server.getRequests("PATCH /account")).toEqual([]);

    await restartApp();

    await waitFor(() => expect(server.state.accounts[0].locale).toBe("tr"));
  });

  test("a failed save is repeated on reconnection", async () => {
    const fault = { code: "internal_error", route: "PATCH /account" };
    const { server } = await renderApp({ ...SIGNED_IN, deviceLanguages: ["tr"], state: { fault } });
    await waitFor(() => expect(server.getRequests("PATCH /account")).toHaveLength(1));
    server.state.fault = null;
    setNetwork("offline");

    setNetwork("online");

    await waitFor(() => expect(server.state.accounts[0].locale).toBe("tr"));
  });

  test("the language used before signing in replaces the account's", async () => {
    const state = { accounts: [createAccount({ locale: "tr" })] };
    const { server } = await renderApp({ path: "/sign-in", deviceLanguages: ["en"], state });

    await completeSignIn();

    await waitFor(() => expect(server.state.accounts[0].locale).toBe("en"));
  });
});

test("going offline replaces a failed load's retry button with the banner", async () => {
  const state = { fault: { code: "internal_error", route: "GET /account" } };
  await renderApp({ path: "/account", signedIn: true, state });
  await screen.findByRole("button", { name: "Try again" });

  setNetwork("offline");

  expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
});
