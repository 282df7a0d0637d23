import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useIsSignedIn } from "@/hooks/session";
import { Screen } from "@/ui/components/Screen";
import { ScreenHeader } from "./ScreenHeader";
import { SignedOutPrompt } from "./SignedOutPrompt";

type SignedInScreenProps = {
  title: string;
  actions?: ReactNode;
  prompt: ComponentProps<typeof SignedOutPrompt>;
  children: ReactNode;
};

/** A pushed screen of private data. A guest sees `prompt` in place of `actions` and `children`. */
export function SignedInScreen({
  title,
  actions,
  prompt,
  children,
}: SignedInScreenProps): ReactElement {
  const isSignedIn = useIsSignedIn();

  return (
    <Screen>
      <ScreenHeader title={title} actions={isSignedIn && actions} />
      {isSignedIn ? children : <SignedOutPrompt {...prompt} />}
    </Screen>
  );
}
