import { act, render, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { showToast } from "../showToast";
import { ToastHost } from "./ToastHost";

jest.useFakeTimers();

test("a toast is announced to screen readers", () => {
  render(<ToastHost />);

  act(() => showToast({ message: "Plan saved" }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Plan saved");
});

test("a toast's action runs and dismisses the toast", async () => {
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => showToast({ message: "Stop removed", action: { label: "Undo", onPress } }));

  await userEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Stop removed")).toBeNull();
});
