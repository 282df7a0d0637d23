import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { BookingQueryState } from "@/components/booking/BookingQueryState";
import { BookingTicket } from "@/components/booking/BookingTicket";
import { BackHeader } from "@/ui/components/BackHeader";
import { Screen } from "@/ui/components/Screen";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { layout } from "@/ui/tokens";

type BookingDetailScreenProps = StaticScreenProps<{ bookingId: string }>;

export function BookingDetailScreen({ route }: BookingDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <BackHeader
        title={t("bookings.detail.title")}
        backLabel={t("common.back")}
        onBack={navigation.goBack}
      />
      <BookingQueryState
        bookingId={route.params.bookingId}
        skeleton={
          <SkeletonList aria-label={t("common.loading")} count={1} style={layout.content} />
        }
      >
        {booking => (
          <ScrollView contentContainerStyle={layout.content}>
            <BookingTicket booking={booking} />
          </ScrollView>
        )}
      </BookingQueryState>
    </Screen>
  );
}
