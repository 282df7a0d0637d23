import { DEFAULT_ACCOUNT_EMAIL } from "@dev/mock-server/factories/account";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

/** Waits for an enabled button with this accessible name, and presses it. */
export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole("button", { name, disabled: false }));
}

/** Submits the open sign-in screen, in English, and waits until it has closed. */
export async function completeSignIn(email = DEFAULT_ACCOUNT_EMAIL) {
  await fireEventAsync.changeText(await screen.findByLabelText("Email"), email);
  await pressButton("Continue");
  await waitFor(() => expect(screen.queryAllByText("Keep browsing").length).toBe(0));
}

export async function selectRadio(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole("radio", { name }));
}

export async function selectTab(name: string) {
  await fireEventAsync.press(await screen.findByRole("tab", { name }));
}

export function findQrCode() {
  return screen.findByRole("img", { name: "QR code" });
}

export async function toggleCheckbox(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole("checkbox", { name }));
}
