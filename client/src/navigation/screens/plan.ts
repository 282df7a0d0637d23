import { createBottomTabScreen } from "@react-navigation/bottom-tabs";
import { PlanScreen } from "@/screens/plan/PlanScreen";

export const planTab = createBottomTabScreen({ screen: PlanScreen, linking: "plan" });

export const planScreens = {};
