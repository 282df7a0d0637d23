import { render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppProviders } from "@/AppProviders";
import { type LaunchOptions, launchApp } from "./launchApp";

/** Like `renderApp`, with `element` in place of the app's screens. */
export function renderWithProviders(element: ReactElement, options: LaunchOptions = {}) {
  return launchApp(async services => {
    render(
      <AppProviders services={services}>
        <View testID="root">{element}</View>
      </AppProviders>,
    );
    await screen.findByTestId("root");
  }, options);
}
