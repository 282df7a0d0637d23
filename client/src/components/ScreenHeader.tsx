import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHeader, type BackHeaderProps } from "@/ui/components/BackHeader";

/** The header of a pushed screen. Its button returns to the previous screen. */
export function ScreenHeader(props: Omit<BackHeaderProps, "backLabel" | "onBack">): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return <BackHeader {...props} backLabel={t("common.back")} onBack={navigation.goBack} />;
}
