import { createBottomTabScreen } from "@react-navigation/bottom-tabs";
import { createStackScreen } from "@react-navigation/stack";
import { PlanMapScreen } from "@/screens/plan/PlanMapScreen";
import { PlanScreen } from "@/screens/plan/PlanScreen";
import { SuggestDayScreen } from "@/screens/suggestions/SuggestDayScreen";
import { SuggestedDaysScreen } from "@/screens/suggestions/SuggestedDaysScreen";
import { parseDate } from "../paramParsers";

const parse = { date: parseDate };

export const planTab = createBottomTabScreen({
  screen: PlanScreen,
  linking: { path: "plan", parse },
});

export const planScreens = {
  PlanMap: createStackScreen({ screen: PlanMapScreen, linking: { path: "plan/map", parse } }),
  SuggestDay: createStackScreen({
    screen: SuggestDayScreen,
    linking: { path: "plan/suggest", parse },
  }),
  SuggestedDays: createStackScreen({ screen: SuggestedDaysScreen, linking: "plan/suggest/days" }),
};
