import type { ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { layout } from "../tokens";

/** Points between the caret and the keyboard: room for a `Footer` and the field's error. */
const KEYBOARD_CLEARANCE = 140;

export function FormScrollView(props: ScrollViewProps & { bottomOffset?: number }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.content}
      {...props}
    />
  );
}
