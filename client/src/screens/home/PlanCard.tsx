import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PromoCard } from "@/ui/components/PromoCard";

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PromoCard
      title={t("home.planTitle")}
      message={t("home.planMessage")}
      onPress={() => navigation.navigate("SuggestDay")}
    />
  );
}
