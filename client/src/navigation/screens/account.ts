import { createStackScreen } from "@react-navigation/stack";
import { AccountScreen } from "@/screens/account/AccountScreen";
import { DeleteAccountScreen } from "@/screens/account/DeleteAccountScreen";
import { PrivacyScreen } from "@/screens/account/PrivacyScreen";
import { ProfileScreen } from "@/screens/account/ProfileScreen";
import { NotificationSettingsScreen } from "@/screens/notifications/NotificationSettingsScreen";
import { NotificationsScreen } from "@/screens/notifications/NotificationsScreen";
import { WaitlistScreen } from "@/screens/notifications/WaitlistScreen";

export const accountScreens = {
  Account: createStackScreen({ screen: AccountScreen, linking: "account" }),
  Profile: createStackScreen({ screen: ProfileScreen, linking: "account/profile" }),
  NotificationSettings: createStackScreen({
    screen: NotificationSettingsScreen,
    linking: "account/notifications",
  }),
  DeleteAccount: createStackScreen({ screen: DeleteAccountScreen, linking: "account/delete" }),
  Notifications: createStackScreen({ screen: NotificationsScreen, linking: "notifications" }),
  Waitlist: createStackScreen({ screen: WaitlistScreen, linking: "waitlist" }),
  Privacy: createStackScreen({ screen: PrivacyScreen, linking: "privacy" }),
};
