import { useNavigation } from "@react-navigation/native";
import type { IsoDate } from "@/domain/time";

/** Returns a function that shows a day in the Plan tab, closing any screens above the tabs. */
export function useOpenPlan(): (date: IsoDate) => void {
  const navigation = useNavigation();
  return date => navigation.navigate("Tabs", { screen: "Plan", params: { date } }, { pop: true });
}
