import { useNavigation } from "@react-navigation/native";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useEnquiriesQuery } from "@/hooks/enquiries";
import { ListCard } from "@/ui/components/ListCard";
import { ListRow } from "@/ui/components/ListRow";
import { spacing } from "@/ui/tokens";

/** Renders nothing until the visitor has sent an enquiry. */
export function EnquiriesLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: enquiries = [] } = useEnquiriesQuery();
  if (enquiries.length === 0) return null;

  const answeredCount = enquiries.filter(enquiry => enquiry.status === "answered").length;
  return (
    <View style={styles.link}>
      <ListCard>
        <ListRow
          icon={MessagesSquare}
          title={t("living.enquiries.title")}
          subtitle={t("living.enquiries.counts", { sentCount: enquiries.length, answeredCount })}
          onPress={() => navigation.navigate("Enquiries")}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { marginBottom: spacing.md },
});
