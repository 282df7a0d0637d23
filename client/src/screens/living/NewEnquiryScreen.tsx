import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QueryState } from "@/components/QueryState";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SignedOutPrompt } from "@/components/SignedOutPrompt";
import { useAccountQuery } from "@/hooks/account";
import { useResidenceQuery } from "@/hooks/catalogue";
import { useIsSignedIn } from "@/hooks/session";
import { Screen } from "@/ui/components/Screen";
import { Skeleton } from "@/ui/components/Skeleton";
import { layout, radii, sizes } from "@/ui/tokens";
import { EnquiryForm } from "./EnquiryForm";

export function NewEnquiryScreen({ route }: StaticScreenProps<{ venueId: string }>): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const residenceQuery = useResidenceQuery(route.params.venueId);
  const accountQuery = useAccountQuery();

  return (
    <Screen background="surface">
      <ScreenHeader title={t("living.form.title")} subtitle={residenceQuery.data?.venue.name} />
      {isSignedIn ? (
        <QueryState query={residenceQuery} skeleton={<FormSkeleton />}>
          {({ venue }) => (
            <QueryState query={accountQuery} skeleton={<FormSkeleton />}>
              {account => <EnquiryForm venueId={venue.id} account={account} />}
            </QueryState>
          )}
        </QueryState>
      ) : (
        <SignedOutPrompt
          reason="enquiry"
          title={t("living.form.signedOutTitle")}
          message={t("living.form.signedOutMessage")}
        />
      )}
    </Screen>
  );
}

function FormSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={layout.content}>
      <Skeleton height={sizes.field} radius={radii.control} />
      <Skeleton height={sizes.field} radius={radii.control} />
      <Skeleton height={sizes.field} radius={radii.control} />
      <Skeleton height={2 * sizes.field} radius={radii.control} />
    </View>
  );
}
