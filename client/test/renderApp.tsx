import { render, screen } from "@testing-library/react-native";
import { App } from "@/App";
import { type LaunchOptions, launchApp } from "./launchApp";

/** Launches the whole app, and resolves when its first screen has rendered. */
export function renderApp(options: LaunchOptions = {}) {
  return launchApp(async services => {
    render(<App services={services} />);
    await screen.findAllByRole("tab", { includeHiddenElements: true });
  }, options);
}
