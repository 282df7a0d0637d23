import { createStaticNavigation } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { completeSignIn, pressButton } from "@test/interactions";
import { renderWithProviders } from "@test/renderWithProviders";
import { waitFor } from "@testing-library/react-native";
import { SignedOutPrompt } from "@/components/SignedOutPrompt";
import { SignInScreen } from "@/screens/signIn/SignInScreen";
import { Button } from "@/ui/components/Button";
import { useRequireSignIn } from "./useRequireSignIn";

const reserveTable = jest.fn();

function ReserveScreen() {
  const requireSignIn = useRequireSignIn("table");
  return (
    <>
      <Button label="Reserve" onPress={() => requireSignIn(reserveTable)} />
      <SignedOutPrompt reason="general" title="Title" message="Message" />
    </>
  );
}

const Navigation = createStaticNavigation(
  createStackNavigator({ screens: { Reserve: ReserveScreen, SignIn: SignInScreen } }),
);

test("a signed-in visitor's action runs at once", async () => {
  await renderWithProviders(<Navigation />, { signedIn: true });

  await pressButton("Reserve");

  expect(reserveTable).toHaveBeenCalledTimes(1);
});

test("a guest's action runs once, after signing in", async () => {
  await renderWithProviders(<Navigation />);
  await pressButton("Reserve");
  expect(reserveTable).not.toHaveBeenCalled();

  await completeSignIn();

  await waitFor(() => expect(reserveTable).toHaveBeenCalledTimes(1));
});

test("an abandoned action does not run after a later sign-in", async () => {
  await renderWithProviders(<Navigation />);
  await pressButton("Reserve");
  await pressButton("Keep browsing");

  await pressButton("Sign in");
  await completeSignIn();

  expect(reserveTable).not.toHaveBeenCalled();
});
