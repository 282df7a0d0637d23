import { createAccount } from "@dev/mock-server/factories/account";
import { readDeviceStorage } from "@test/device";
import { pressButton } from "@test/interactions";
import { keychain } from "@test/keychain";
import { renderWithProviders } from "@test/renderWithProviders";
import { screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";
import { MutationNotice } from "@/components/MutationNotice";
import { Button } from "@/ui/components/Button";
import { useAccountQuery, useUpdateAccountMutation } from "./account";
import { useIsSignedIn, useSignOutMutation } from "./session";
import { useSignIn } from "./useSignIn";

function Profile() {
  const { data: account } = useAccountQuery();
  const { startSignIn } = useSignIn();
  const signOut = useSignOutMutation();
  const update = useUpdateAccountMutation();
  const renameAccount = () => update.mutate({ name: "Ada Kaya" });

  return (
    <>
      <Text>{useIsSignedIn() ? "Signed in" : "Signed out"}</Text>
      <Text>{account?.name}</Text>
      <Button label="Sign in as Can" onPress={() => startSignIn("can@example.com")} />
      <Button label="Sign out" onPress={signOut.mutate} />
      <Button label="Rename" onPress={renameAccount} />
      <MutationNotice error={update.error} onRetry={renameAccount} />
    </>
  );
}

async function renderProfile() {
  const state = { accounts: [createAccount({ name: "Ada Yılmaz" })] };
  const app = await renderWithProviders(<Profile />, { signedIn: true, state });
  await screen.findByText("Ada Yılmaz");
  return app;
}

test("private data shows after an offline restart", async () => {
  const { restartApp } = await renderProfile();

  await restartApp({ network: "offline" });

  expect(screen.getByText("Ada Yılmaz")).toBeOnTheScreen();
});

test("a mutation's result shows after an offline restart", async () => {
  const { restartApp } = await renderProfile();
  await pressButton("Rename");
  await screen.findByText("Ada Kaya");

  await restartApp({ network: "offline" });

  expect(screen.getByText("Ada Kaya")).toBeOnTheScreen();
});

test("the token is stored only in the keychain", async () => {
  await renderProfile();
  const token = keychain.get("sessionToken");

  const rows = await readDeviceStorage();

  expect(rows.filter(row => row.join().includes(token))).toEqual([["sessionToken", token]]);
});

test("signing out revokes the token", async () => {
  const { server } = await renderProfile();

  await pressButton("Sign out");

  await screen.findByText("Signed out");
  expect(server.state.accountIdsByToken.size).toBe(0);
});

test("signing out clears the phone even if the server fails", async () => {
  const { server } = await renderProfile();
  server.state.fault = { code: "internal_error" };

  await pressButton("Sign out");

  await waitFor(async () => expect(await readDeviceStorage()).toEqual([]));
});

test("a 401 signs out, says so and clears the phone", async () => {
  const { server } = await renderProfile();
  server.state.accountIdsByToken.clear();

  await pressButton("Rename");

  expect(await screen.findByRole("status")).toHaveTextContent(/You’ve been signed out/);
  await waitFor(async () => expect(await readDeviceStorage()).toEqual([]));
});

test("a second person sees nothing of the first while their own data loads", async () => {
  const { server } = await renderProfile();
  await pressButton("Sign out");
  await screen.findByText("Signed out");
  server.state.fault = { code: "timeout", route: "GET /account" };

  await pressButton("Sign in as Can");

  await screen.findByText("Signed in");
  expect(screen.queryByText("Ada Yılmaz")).not.toBeOnTheScreen();
});

test("a write that failed with a 500 succeeds on retry", async () => {
  const { server } = await renderProfile();
  server.state.fault = { code: "internal_error" };
  await pressButton("Rename");
  await screen.findByRole("alert");
  server.state.fault = null;

  await pressButton("Try again");

  expect(await screen.findByText("Ada Kaya")).toBeOnTheScreen();
});

test("a write that failed with a 409 offers no retry", async () => {
  const { server } = await renderProfile();
  server.state.fault = { code: "capacity_unavailable" };

  await pressButton("Rename");

  expect(await screen.findByRole("alert")).toHaveTextContent("Just taken, pick another");
  expect(screen.queryByRole("button", { name: "Try again" })).not.toBeOnTheScreen();
});
