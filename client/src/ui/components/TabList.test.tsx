import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { TabList } from "./TabList";

test("has the role from which the platform's screen reader announces tabs", () => {
  render(<TabList testID="tabs" />);

  const { role, accessibilityRole } = screen.getByTestId("tabs").props;

  expect(role ?? accessibilityRole).toBe(Platform.select({ ios: "tabbar", android: "tablist" }));
});
