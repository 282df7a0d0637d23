import type { ReactElement } from "react";
import { Platform, View, type ViewProps } from "react-native";

// iOS has no trait for a tab. VoiceOver says "tab, 1 of 5" only inside a view with the tab bar trait.
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: "tabbar" },
  default: { role: "tablist" },
});

/** The parent of controls with `role="tab"`. A role alone does not keep a view from being flattened. */
export function TabList(props: ViewProps): ReactElement {
  return <View {...props} {...ROLE_PROPS} collapsable={false} />;
}
