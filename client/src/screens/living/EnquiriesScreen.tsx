import MessagesSquare from "lucide-react-native/icons/messages-square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryList } from "@/components/QueryList";
import { SignedInScreen } from "@/components/SignedInScreen";
import { useEnquiriesQuery } from "@/hooks/enquiries";
import { useOpenExplore } from "@/hooks/navigation";
import { EmptyState } from "@/ui/components/EmptyState";
import { EnquiryCard } from "./EnquiryCard";

export function EnquiriesScreen(): ReactElement {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const query = useEnquiriesQuery();

  return (
    <SignedInScreen
      title={t("living.enquiries.title")}
      prompt={{
        reason: "general",
        title: t("living.enquiries.signedOutTitle"),
        message: t("living.enquiries.signedOutMessage"),
      }}
    >
      <QueryList
        query={query}
        renderItem={enquiry => <EnquiryCard enquiry={enquiry} />}
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            title={t("living.enquiries.emptyTitle")}
            message={t("living.enquiries.emptyMessage")}
            action={{ label: t("living.enquiries.browse"), onPress: () => openExplore("living") }}
          />
        }
      />
    </SignedInScreen>
  );
}
