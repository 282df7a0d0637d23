import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { Stepper } from "./Stepper";

function GuestStepper() {
  const [value, setValue] = useState(2);
  return (
    <Stepper
      label="Guests"
      value={value}
      min={1}
      max={3}
      onChange={setValue}
      decrementLabel="Fewer"
      incrementLabel="More"
    />
  );
}

test.each([
  { name: "More", limit: 3 },
  { name: "Fewer", limit: 1 },
])("the $name button stops at $limit", async ({ name, limit }) => {
  render(<GuestStepper />);

  await userEvent.press(screen.getByRole("button", { name }));
  await userEvent.press(screen.getByRole("button", { name }));

  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: limit });
  expect(screen.getByRole("button", { name })).toBeDisabled();
});

test.each([
  { actionName: "increment", limit: 3 },
  { actionName: "decrement", limit: 1 },
])("a screen reader's $actionName action stops at $limit", ({ actionName, limit }) => {
  render(<GuestStepper />);
  const stepper = screen.getByRole("adjustable", { name: "Guests" });

  fireEvent(stepper, "accessibilityAction", { nativeEvent: { actionName } });
  fireEvent(stepper, "accessibilityAction", { nativeEvent: { actionName } });

  expect(stepper).toHaveAccessibilityValue({ now: limit });
});
