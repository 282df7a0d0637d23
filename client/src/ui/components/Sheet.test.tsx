import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { type ReactNode, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { Button } from "./Button";
import { ConfirmSheet } from "./ConfirmSheet";
import { Sheet } from "./Sheet";
import { SheetProvider } from "./SheetProvider";
import { Text } from "./Text";

function Providers({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer>
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
}

function CuisineFilter() {
  const [visible, setVisible] = useState(false);
  return (
    <>
      <Button label="Filter" onPress={() => setVisible(true)} />
      <Sheet visible={visible} title="Cuisine" closeLabel="Close" onClose={() => setVisible(false)}>
        <Text>Seafood</Text>
      </Sheet>
    </>
  );
}

async function openSheet() {
  render(<CuisineFilter />, { wrapper: Providers });
  await userEvent.press(screen.getByRole("button", { name: "Filter" }));
}

afterEach(() => jest.restoreAllMocks());

test("screen readers reach an open sheet's content and not the screen behind it", async () => {
  await openSheet();

  expect(screen.getByText("Seafood")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Filter" })).toBeNull();
});

test("the close button returns to the screen", async () => {
  await openSheet();

  await userEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.queryByText("Seafood")).toBeNull();
  expect(screen.getByRole("button", { name: "Filter" })).toBeOnTheScreen();
});

test("VoiceOver's escape gesture closes the sheet", async () => {
  await openSheet();

  fireEvent(screen.getByText("Seafood"), "accessibilityEscape");

  expect(screen.queryByText("Seafood")).toBeNull();
});

test("Android's back button closes the sheet and is not passed on to navigation", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await openSheet();
  const handleBackPress = addEventListener.mock.lastCall?.[1];

  const isConsumed = await act(async () =>
    handleBackPress?.({ type: "hardwareBackPress", timeStamp: 0 }),
  );

  expect(isConsumed).toBe(true);
  expect(screen.queryByText("Seafood")).toBeNull();
});

test("a confirmation can't be closed while it is loading", async () => {
  const onClose = jest.fn();
  render(
    <ConfirmSheet
      visible
      loading
      title="Cancel booking?"
      message="Your table will be released."
      confirmLabel="Cancel booking"
      cancelLabel="Keep it"
      closeLabel="Close"
      onConfirm={jest.fn()}
      onClose={onClose}
    />,
    { wrapper: Providers },
  );

  await userEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(onClose).not.toHaveBeenCalled();
});
