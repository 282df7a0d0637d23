import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsSignedIn } from "@/hooks/session";
import { BackHeader } from "@/ui/components/BackHeader";
import { Screen } from "@/ui/components/Screen";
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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen>
      <BackHeader
        title={title}
        backLabel={t("common.back")}
        onBack={navigation.goBack}
        actions={isSignedIn && actions}
      />
      {isSignedIn ? children : <SignedOutPrompt {...prompt} />}
    </Screen>
  );
}
