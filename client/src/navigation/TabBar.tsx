import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { Route } from "@react-navigation/native";
import type { ParseKeys } from "i18next";
import { useAtomValue } from "jotai";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Compass from "lucide-react-native/icons/compass";
import House from "lucide-react-native/icons/house";
import MapIcon from "lucide-react-native/icons/map";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { tabLeaveGuardAtom } from "@/state/tabLeaveGuard";
import { Icon } from "@/ui/components/Icon";
import { TabList } from "@/ui/components/TabList";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { CELL_MAX_FONT_SCALE, colors, sizes, spacing } from "@/ui/tokens";

const TAB_ITEMS: Record<string, { icon: LucideIcon; labelKey: ParseKeys }> = {
  Home: { icon: House, labelKey: "common.tabs.home" },
  Explore: { icon: Compass, labelKey: "common.tabs.explore" },
  Map: { icon: MapIcon, labelKey: "common.tabs.map" },
  Plan: { icon: CalendarDays, labelKey: "common.tabs.plan" },
  Bookings: { icon: Ticket, labelKey: "common.tabs.bookings" },
};

/** Unlike the library's tab bar, it has no fixed height, so it grows with the font scale. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const leaveGuard = useAtomValue(tabLeaveGuardAtom);

  function selectTab({ key, name, params }: Route<string>): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    navigation.navigate(name, params);
  }

  function handlePress(route: Route<string>, isSelected: boolean): void {
    if (leaveGuard && !isSelected) {
      leaveGuard.confirmLeave(() => selectTab(route));
    } else {
      selectTab(route);
    }
  }

  return (
    <TabList style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const item = TAB_ITEMS[route.name];
        if (!item) throw new Error(`TAB_ITEMS has no entry for route ${route.name}`);
        const isSelected = index === state.index;
        const color = isSelected ? "accent" : "textSecondary";

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(item.labelKey)}
            aria-selected={isSelected}
            onPress={() => handlePress(route, isSelected)}
            style={styles.tab}
          >
            <Icon icon={item.icon} size={sizes.iconLarge} color={color} />
            <Text
              variant="labelTiny"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
              style={styles.label}
            >
              {t(item.labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.sm, paddingBottom: 2 },
  // With a `lineHeight`, a rounding error in the layout makes iOS shrink fitted text to 4 points.
  label: { fontSize: 11, lineHeight: undefined, marginVertical: 1.5 },
});
