import { useNavigation } from "@react-navigation/native";
import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { InboxButton } from "@/components/notifications/InboxButton";
import { getDayPeriod } from "@/domain/home/dayPeriod";
import { getIstanbulDate } from "@/domain/time";
import { useAccountQuery } from "@/hooks/account";
import { useFormatters } from "@/hooks/formatters";
import { useNow } from "@/hooks/useNow";
import { IconButton } from "@/ui/components/IconButton";
import { Picture } from "@/ui/components/Picture";
import { Scrim } from "@/ui/components/Scrim";
import { Text } from "@/ui/components/Text";
import { useIsTextLarge } from "@/ui/hooks/useIsTextLarge";
import { joinLabels } from "@/ui/joinLabels";
import { illustrations, layout, sizes, spacing } from "@/ui/tokens";

/** The share of the window height below the status bar. */
const HEIGHT_RATIO = 0.26;

export function HomeHero({ bottomInset }: { bottomInset: number }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const now = useNow();
  const insets = useSafeAreaInsets();
  const minHeight = insets.top + useWindowDimensions().height * HEIGHT_RATIO;
  const firstName = useAccountQuery().data?.name.split(" ")[0];

  return (
    <Picture
      source={illustrations.home}
      style={[
        styles.hero,
        { minHeight, paddingTop: insets.top + spacing.sm, paddingBottom: bottomInset + spacing.md },
      ]}
    >
      <Scrim edge="top" height={insets.top + 2 * sizes.button} />
      <Scrim edge="bottom" height={isTextLarge ? "85%" : "55%"} />
      <View style={styles.toolbar}>
        <Text variant="title" color="textInverse" style={layout.fill}>
          {t("common.appName")}
        </Text>
        <InboxButton />
        <IconButton
          icon={User}
          variant="surface"
          aria-label={t("account.title")}
          onPress={() => navigation.navigate("Account")}
        />
      </View>
      <View>
        <Text variant="labelSmall" color="textInverse">
          {formatLongDate(getIstanbulDate(now))}
        </Text>
        <Text role="heading" variant="title" color="textInverse" numberOfLines={2}>
          {joinLabels(t(`home.greetings.${getDayPeriod(now)}`), firstName)}
        </Text>
      </View>
    </Picture>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: "space-between", gap: spacing.xl, paddingHorizontal: spacing.gutter },
  toolbar: { ...layout.row, minHeight: sizes.iconButton, gap: spacing.sm },
});
