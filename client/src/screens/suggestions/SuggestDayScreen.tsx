import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryState } from "@/components/QueryState";
import type { IsoDate } from "@/domain/time";
import { useDestinationQuery } from "@/hooks/catalogue";
import { BackHeader } from "@/ui/components/BackHeader";
import { Screen } from "@/ui/components/Screen";
import { SuggestDayForm } from "./SuggestDayForm";
import { SuggestionsSkeleton } from "./SuggestionsSkeleton";

type SuggestDayScreenProps = StaticScreenProps<{ date?: IsoDate } | undefined>;

export function SuggestDayScreen({ route }: SuggestDayScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const destinationQuery = useDestinationQuery();

  return (
    <Screen background="surface">
      <BackHeader
        title={t("suggestions.title")}
        backLabel={t("common.back")}
        onBack={navigation.goBack}
      />
      <QueryState query={destinationQuery} skeleton={<SuggestionsSkeleton />}>
        {({ limits }) => <SuggestDayForm limits={limits} initialDate={route.params?.date} />}
      </QueryState>
    </Screen>
  );
}
