import { notifications } from "@mantine/notifications";
import { Check, CircleAlert, TriangleAlert } from "lucide-react";
import { describeError } from "./problems";

const LONG_DURATION_MS = 10_000;

export function showSuccessToast(message: string): void {
  notifications.show({ message, color: "green", icon: <Check size={18} />, role: "status" });
}

export function showWarningToast(message: string): void {
  notifications.show({
    message,
    color: "yellow",
    icon: <TriangleAlert size={18} />,
    autoClose: LONG_DURATION_MS,
  });
}

export function showErrorToast(error: unknown): void {
  notifications.show({
    message: describeError(error),
    color: "red",
    icon: <CircleAlert size={18} />,
    autoClose: LONG_DURATION_MS,
  });
}
