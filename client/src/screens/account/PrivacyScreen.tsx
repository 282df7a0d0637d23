import Bug from "lucide-react-native/icons/bug";
import Database from "lucide-react-native/icons/database";
import Eye from "lucide-react-native/icons/eye";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ContactRows } from "@/components/venue/ContactRows";
import { useDestinationQuery } from "@/hooks/catalogue";
import { Notice } from "@/ui/components/Notice";
import { Screen } from "@/ui/components/Screen";
import { useBottomPadding } from "@/ui/hooks/useBottomPadding";
import { layout } from "@/ui/tokens";
import { TopicCard } from "./TopicCard";

const TOPICS = [
  { name: "stored", icon: Database, color: "accent" },
  { name: "device", icon: Smartphone, color: "stay" },
  { name: "recipients", icon: Eye, color: "discover" },
  { name: "crashes", icon: Bug, color: "dine" },
  { name: "retention", icon: Trash, color: "family" },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const bottomPadding = useBottomPadding();
  const { phone, email } = useDestinationQuery().data ?? {};

  return (
    <Screen>
      <ScreenHeader title={t("privacy.title")} />
      <ScrollView contentContainerStyle={[layout.content, bottomPadding]}>
        <Notice
          tone="success"
          icon={ShieldCheck}
          title={t("privacy.summary.title")}
          message={t("privacy.summary.body")}
        />
        {TOPICS.map(({ name, icon, color }) => (
          <TopicCard
            key={name}
            icon={icon}
            color={color}
            title={t(`privacy.${name}.title`)}
            body={t(`privacy.${name}.body`)}
          />
        ))}
        <TopicCard
          icon={UserRound}
          color="success"
          title={t("privacy.rights.title")}
          body={t("privacy.rights.body")}
        >
          {phone && email ? <ContactRows phone={phone} email={email} /> : null}
        </TopicCard>
      </ScrollView>
    </Screen>
  );
}
