import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QueryErrorNotice } from "@/components/QueryErrorNotice";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { useAccountQuery } from "@/hooks/account";
import { useIsOffline } from "@/hooks/useIsOffline";
import { Card } from "@/ui/components/Card";
import { Icon } from "@/ui/components/Icon";
import { Picture } from "@/ui/components/Picture";
import { Skeleton } from "@/ui/components/Skeleton";
import { TextPair } from "@/ui/components/TextPair";
import { joinLabels } from "@/ui/joinLabels";
import { illustrations, layout, radii, spacing } from "@/ui/tokens";
import { AVATAR_SIZE, Avatar } from "./Avatar";

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAccountQuery();
  const isOffline = useIsOffline();
  const account = query.data;
  const name = account && (account.name || t("account.profile.addName"));

  return (
    <>
      <StaleDataBanner query={query} />
      {query.isLoadingError && !isOffline && (
        <QueryErrorNotice error={query.error} onRetry={query.refetch} />
      )}
      <Card
        padded={false}
        aria-label={joinLabels(t("account.profile.title"), name, account?.email)}
        onPress={() => navigation.navigate("Profile")}
      >
        <Picture source={illustrations.home} style={styles.picture} />
        <View style={styles.body}>
          <Avatar name={account?.name} />
          {query.isLoading ? (
            <>
              <Skeleton width="45%" height={22} />
              <Skeleton width="60%" height={16} />
            </>
          ) : (
            <View style={layout.row}>
              <TextPair
                variant="titleSmall"
                title={name ?? t("account.profile.title")}
                subtitle={account?.email}
              />
              <Icon icon={ChevronRight} color="textSecondary" />
            </View>
          )}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { height: 104, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  body: {
    gap: spacing.sm,
    marginTop: -AVATAR_SIZE / 2,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
