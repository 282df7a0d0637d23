import type { PricedNight } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "@/hooks/formatters";
import { Divider } from "@/ui/components/Divider";
import { Text } from "@/ui/components/Text";
import { joinLabels } from "@/ui/joinLabels";
import { layout, spacing } from "@/ui/tokens";

type NightlyRatesProps = { nights: PricedNight[]; totalPrice: string };

export function NightlyRates({ nights, totalPrice }: NightlyRatesProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();

  return (
    <View style={styles.rates}>
      {nights.map(({ date, rate }) => (
        <PriceRow key={date} label={formatLongDate(date)} amount={rate} />
      ))}
      <Divider style={styles.divider} />
      <PriceRow isTotal label={t("stay.totalFor", { count: nights.length })} amount={totalPrice} />
    </View>
  );
}

type PriceRowProps = { label: string; amount: string; isTotal?: boolean };

function PriceRow({ label, amount, isTotal = false }: PriceRowProps): ReactElement {
  const price = useFormatters().formatPrice(amount);

  return (
    <View accessible aria-label={joinLabels(label, price)} style={layout.row}>
      <Text
        variant={isTotal ? "label" : "body"}
        color={isTotal ? "text" : "textSecondary"}
        style={layout.fill}
      >
        {label}
      </Text>
      <Text variant={isTotal ? "heading" : "body"}>{price}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rates: { gap: spacing.xs },
  divider: { marginVertical: spacing.xs },
});
