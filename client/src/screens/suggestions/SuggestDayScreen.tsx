import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CardSkeletons } from "@/components/CardSkeletons";
import { QueryState } from "@/components/QueryState";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { IsoDate } from "@/domain/time";
import { useDestinationQuery } from "@/hooks/catalogue";
import { Screen } from "@/ui/components/Screen";
import { SuggestDayForm } from "./SuggestDayForm";

type SuggestDayScreenProps = StaticScreenProps<{ date?: IsoDate } | undefined>;

export function SuggestDayScreen({ route }: SuggestDayScreenProps): ReactElement {
  const { t } = useTranslation();
  const destinationQuery = useDestinationQuery();

  return (
    <Screen background="surface">
      <ScreenHeader title={t("suggestions.title")} />
      <QueryState query={destinationQuery} skeleton={<CardSkeletons rowCounts={[2, 3, 1]} />}>
        {({ limits }) => <SuggestDayForm limits={limits} initialDate={route.params?.date} />}
      </QueryState>
    </Screen>
  );
}
