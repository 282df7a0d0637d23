import Toast from "react-native-toast-message";
import { announceMessage } from "./announcer";
import type { Action } from "./components/Button";

type ToastOptions = {
  message: string;
  type?: "success" | "error";
  action?: Action;
};

const TOAST_DURATION_MS = 4000;
const TOAST_WITH_ACTION_DURATION_MS = 8000;

export function showToast({ message, type = "success", action }: ToastOptions): void {
  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  Toast.show({
    type,
    text1: message,
    visibilityTime: action ? TOAST_WITH_ACTION_DURATION_MS : TOAST_DURATION_MS,
    props: { action: action && { label: action.label, onPress: runAction } },
  });
  announceMessage(message);
}
