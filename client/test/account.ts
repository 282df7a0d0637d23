import { fireEventAsync, screen } from "@testing-library/react-native";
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
