import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import type { SignInReason } from "@/domain/signInReason";
import { useIsSignedIn } from "./session";

/**
 * Returns a function that runs `action` at once for a signed-in visitor. For a guest it opens
 * sign-in over the current screen, and runs `action` only if they return signed in.
 */
export function useRequireSignIn(reason: SignInReason): (action: () => void) => void {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const pendingAction = useRef<() => void>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (isSignedIn) action?.();
    }, [isSignedIn]),
  );

  return action => {
    if (isSignedIn) {
      action();
    } else {
      pendingAction.current = action;
      navigation.navigate("SignIn", { reason });
    }
  };
}
