import AsyncStorage from "@react-native-async-storage/async-storage";
import { pressButton } from "@test/interactions";
import { renderWithProviders } from "@test/renderWithProviders";
import { screen } from "@testing-library/react-native";
import { useAtom, useSetAtom } from "jotai";
import { Text } from "react-native";
import { useFormatters } from "@/hooks/formatters";
import { Button } from "@/ui/components/Button";
import { localeAtom } from "./locale";
import { stepFreeAtom } from "./stepFree";

function Preferences() {
  const setLocale = useSetAtom(localeAtom);
  const [isStepFree, setIsStepFree] = useAtom(stepFreeAtom);

  return (
    <>
      <Text>{useFormatters().formatDuration(5)}</Text>
      <Text>{isStepFree ? "Ramps" : "Stairs"}</Text>
      <Button label="Türkçe" onPress={() => setLocale("tr")} />
      <Button label="Step-free" onPress={() => setIsStepFree(true)} />
    </>
  );
}

test.each([
  [["tr"], "5 dk"],
  [["de", "tr", "en"], "5 dk"],
  [["de"], "5 min"],
])("a phone set to %j shows %j", async (deviceLanguages, expected) => {
  await renderWithProviders(<Preferences />, { deviceLanguages });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a chosen language overrides the phone's after a restart", async () => {
  const { restartApp } = await renderWithProviders(<Preferences />, { deviceLanguages: ["en"] });
  await pressButton("Türkçe");

  await restartApp();

  expect(screen.getByText("5 dk")).toBeOnTheScreen();
});

test("the step-free preference survives a restart", async () => {
  const { restartApp } = await renderWithProviders(<Preferences />);
  await pressButton("Step-free");

  await restartApp();

  expect(screen.getByText("Ramps")).toBeOnTheScreen();
});

test.each(['"yes"', "{"])("the invalid stored value %j reads as the default", async json => {
  const { restartApp } = await renderWithProviders(<Preferences />);
  await AsyncStorage.setItem("preference-stepFree", json);

  await restartApp();

  expect(screen.getByText("Stairs")).toBeOnTheScreen();
});
