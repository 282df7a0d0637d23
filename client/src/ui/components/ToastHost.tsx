import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { shadows, spacing } from "../tokens";
import { Banner } from "./Banner";
import type { Action } from "./Button";

/** Points. Under the header, a toast covers no back button, footer, floating button or keyboard. */
const HEADER_CLEARANCE = 60;

function renderToast(
  icon: LucideIcon,
  { text1 = "", isVisible, props }: ToastConfigParams<{ action?: Action }>,
): ReactElement | null {
  // The library keeps a hidden toast mounted, where a screen reader would still find its action.
  if (!isVisible) return null;

  return (
    <View style={styles.container}>
      <Banner icon={icon} message={text1} action={props.action} style={shadows.floating} />
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: params => renderToast(CircleCheck, params),
  error: params => renderToast(CircleAlert, params),
};

/** Displays the toasts of `showToast`. Render it once, as the last child of the app. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} position="top" topOffset={insets.top + HEADER_CLEARANCE} />;
}

const styles = StyleSheet.create({
  container: { alignSelf: "stretch", paddingHorizontal: spacing.gutter },
});
