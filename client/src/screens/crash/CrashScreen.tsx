import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { EmptyState } from "@/ui/components/EmptyState";
import { Screen } from "@/ui/components/Screen";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { illustrations, layout } from "@/ui/tokens";

export function CrashScreen({ resetError }: { resetError(): void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t("account.crash.title"));

  return (
    <Screen>
      <SafeAreaView style={layout.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={layout.content}>
          <EmptyState
            picture={illustrations.emptyBookings}
            title={t("account.crash.title")}
            message={t("account.crash.message")}
            action={{ label: t("account.crash.restart"), onPress: resetError }}
          />
        </ScrollView>
      </SafeAreaView>
    </Screen>
  );
}
