import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BackHeader } from "@/ui/components/BackHeader";
import { HeroScreen } from "@/ui/components/HeroScreen";
import { Screen } from "@/ui/components/Screen";
import { Skeleton } from "@/ui/components/Skeleton";
import { radii, sizes, spacing } from "@/ui/tokens";
import { QueryState } from "./QueryState";

type DetailQueryStateProps<Data> = {
  query: UseQueryResult<Data | null>;
  /** Renders the whole `HeroScreen`. */
  children(data: Data): ReactNode;
};

/** `QueryState` for a detail screen, with a back button in every state. */
export function DetailQueryState<Data>({
  query,
  children,
}: DetailQueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backProps = { backLabel: t("common.back"), onBack: navigation.goBack };

  if (query.data !== undefined && query.data !== null) return children(query.data);

  if (query.isFetching) {
    return (
      <HeroScreen {...backProps} title={t("common.loading")} photos={[]}>
        <View
          accessible
          role="progressbar"
          aria-label={t("common.loading")}
          style={styles.skeleton}
        >
          <Skeleton width="60%" height={28} />
          <Skeleton width="40%" />
          <Skeleton height={64} />
          <Skeleton width="70%" height={sizes.iconTile} />
          <Skeleton width="55%" height={sizes.iconTile} />
          <Skeleton height={160} radius={radii.card} />
        </View>
      </HeroScreen>
    );
  }

  return (
    <Screen background="surface">
      <BackHeader {...backProps} title={t("common.appName")} />
      <QueryState
        query={query}
        skeleton={null}
        notFoundAction={{
          label: t("bookings.list.explore"),
          onPress: () => navigation.navigate("Tabs", { screen: "Explore" }, { pop: true }),
        }}
      >
        {children}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
