import { render, screen, userEvent } from "@testing-library/react-native";
import { Button } from "./Button";

test("calls onPress without the press event", async () => {
  const onPress = jest.fn();
  render(<Button label="Confirm" onPress={onPress} />);

  await userEvent.press(screen.getByRole("button", { name: "Confirm" }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test("ignores taps while loading", async () => {
  const onPress = jest.fn();
  render(<Button label="Confirm" loading onPress={onPress} />);

  await userEvent.press(screen.getByRole("button", { name: "Confirm", busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
