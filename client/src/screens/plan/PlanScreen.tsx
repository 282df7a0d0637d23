import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignedOutPrompt } from "@/components/SignedOutPrompt";
import type { IsoDate } from "@/domain/time";
import { useIsSignedIn } from "@/hooks/session";
import { Screen } from "@/ui/components/Screen";
import { TitleHeader } from "@/ui/components/TitleHeader";
import { illustrations } from "@/ui/tokens";
import { PlanEditor } from "./PlanEditor";

type PlanScreenProps = StaticScreenProps<{ date?: IsoDate } | undefined>;

export function PlanScreen({ route }: PlanScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  if (isSignedIn) return <PlanEditor requestedDate={route.params?.date} />;

  return (
    <Screen>
      <TitleHeader title={t("plan.title")} />
      <SignedOutPrompt
        reason="plan"
        picture={illustrations.emptyPlan}
        title={t("plan.signedOut.title")}
        message={t("plan.signedOut.message")}
        secondaryAction={{
          label: t("suggestions.title"),
          onPress: () => navigation.navigate("SuggestDay"),
        }}
      />
    </Screen>
  );
}
