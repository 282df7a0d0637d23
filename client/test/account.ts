import { fireEventAsync, screen } from "@testing-library/react-native";
import { addMinutes } from "date-fns/addMinutes";
import { setNow } from "./device";
import { pressButton, selectRadio } from "./interactions";

/** From the open Account screen, in English. */
export async function signOut() {
  await pressButton("Sign out");
  await screen.findByRole("heading", { name: "Sign out of Meltem?" });
  await pressButton("Sign out");
  await screen.findByRole("heading", { name: "Welcome to Meltem" });
}

/** From the open Account screen, in English. */
export async function switchToTurkish() {
  await pressButton("Language, English");
  await selectRadio("Türkçe");
}

export async function toggleSwitch(name: RegExp) {
  await fireEventAsync.press(await screen.findByRole("switch", { name, disabled: false }));
}

export async function expireSession(server) {
  server.state.accountIdsByToken.clear();
  // Returning to the foreground a minute later refetches the stale queries.
  setNow(addMinutes(new Date(), 1));
  await screen.findByText(/You’ve been signed out/);
}
