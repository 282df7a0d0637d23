import { followSignInRedirect, openLink, setNetwork } from "@test/device";
import { completeSignIn, pressButton } from "@test/interactions";
import { keychain } from "@test/keychain";
import { renderApp } from "@test/renderApp";
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";

async function submitEmail(email = "ada@example.com") {
  await fireEventAsync.changeText(screen.getByLabelText("Email"), email);
  await pressButton("Continue");
}

test.each([
  ["table", "Sign in to reserve your table"],
  ["unsupported", "Sign in to book and plan"],
])("the title for the reason %j is %j", async (reason, expected) => {
  await renderApp({ path: `/sign-in?reason=${reason}` });

  expect(screen.getByRole("heading", { name: expected })).toBeOnTheScreen();
});

test("signing in stores the server's token in the keychain", async () => {
  const { server } = await renderApp({ path: "/sign-in" });

  await completeSignIn();

  expect(server.state.accountIdsByToken.has(keychain.get("sessionToken"))).toBe(true);
});

test("the sign-in page opens with PKCE and the normalised email address", async () => {
  const { server } = await renderApp({ path: "/sign-in" });

  await completeSignIn(" IRMAK@Example.com ");

  expect(server.getRequests("GET /auth/authorize")[0].query).toMatchObject({
    client_id: "meltem-app",
    redirect_uri: "meltem://auth",
    code_challenge_method: "S256",
    login_hint: "irmak@example.com",
    ui_locales: "en",
  });
});

test("an invalid email address shows an error in place of the sign-in page", async () => {
  await renderApp({ path: "/sign-in" });

  await submitEmail("ada@example");

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(openAuthSessionAsync).not.toHaveBeenCalled();
});

test("closing the sign-in page returns to the form without an error", async () => {
  await renderApp({ path: "/sign-in" });
  jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: "cancel" });

  await submitEmail();

  expect(await screen.findByRole("button", { name: "Continue", busy: false })).toBeEnabled();
  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("a sign-in page completed after the visitor has returned to the app still signs in", async () => {
  await renderApp({ path: "/sign-in" });
  jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: "dismiss" });
  await submitEmail();
  const [pageUrl] = jest.mocked(openAuthSessionAsync).mock.lastCall;
  const redirect = await act(() => followSignInRedirect(pageUrl));
  await screen.findByRole("button", { name: "Continue", busy: false });

  openLink(redirect.url.replace("meltem:/", ""));

  await waitFor(() => expect(keychain.has("sessionToken")).toBe(true));
});

test("a redirect with another request's state is not exchanged for a token", async () => {
  const { server } = await renderApp({ path: "/sign-in" });
  const url = "meltem://auth?code=abc&state=other";
  jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: "success", url });

  await submitEmail();

  expect(await screen.findByRole("alert")).toHaveTextContent(/Something went wrong/);
  expect(server.getRequests("POST /auth/token")).toEqual([]);
});

test("a server error offers a retry and keeps the email address", async () => {
  const fault = { code: "internal_error", route: "POST /auth/token" };
  await renderApp({ path: "/sign-in", state: { fault } });

  await submitEmail("ada@example.com");

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("ada@example.com");
});

test("offline, Continue is disabled with the reason", async () => {
  await renderApp({ path: "/sign-in" });

  setNetwork("offline");

  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  expect(screen.getByRole("alert")).toHaveTextContent(/You’re offline/);
});

test("Continue is enabled while reachability is still unknown", async () => {
  await renderApp({ path: "/sign-in", network: "reachabilityUnknown" });

  expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();
});
