import { Portal } from "@gorhom/portal";
import { NavigationContext, useIsFocused } from "@react-navigation/native";
import { type ReactElement, useContext, useEffect, useId } from "react";
import { Keyboard } from "react-native";
import { SheetDialog, type SheetDialogProps } from "./SheetDialog";

export type SheetProps = SheetDialogProps & { visible: boolean };

/**
 * A modal bottom sheet, mounted only while `visible` and while its screen is focused.
 *
 * Props reach the portal one render late, which moves the caret of a controlled text input:
 * keep an input's value in a component inside `children`, or use react-hook-form's `Controller`.
 */
export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  // The host renders open sheets as one array, so each needs a key.
  const key = useId();
  const navigation = useContext(NavigationContext);
  const isOpen = useIsFocused() && visible;

  useEffect(() => {
    // Runs before the portal mounts its content, so an input with autoFocus keeps its keyboard.
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;

  return (
    <Portal>
      <NavigationContext key={key} value={navigation}>
        <SheetDialog {...props} />
      </NavigationContext>
    </Portal>
  );
}
