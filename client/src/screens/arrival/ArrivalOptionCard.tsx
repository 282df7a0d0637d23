import type { ArrivalOption } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAmenitiesQuery } from "@/hooks/catalogue";
import { Card } from "@/ui/components/Card";
import { Chip } from "@/ui/components/Chip";
import { IconTile } from "@/ui/components/IconTile";
import { Text } from "@/ui/components/Text";
import { layout, spacing } from "@/ui/tokens";
import { ARRIVAL_KINDS } from "./arrivalKinds";

export function ArrivalOptionCard({ option }: { option: ArrivalOption }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, amenityKind } = ARRIVAL_KINDS[option.kind];
  const amenities = useAmenitiesQuery().data?.filter(amenity => amenity.kind === amenityKind) ?? [];

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <IconTile icon={icon} />
        <Text role="heading" variant="subheading" style={layout.fill}>
          {option.title}
        </Text>
      </View>
      <Text color="textSecondary">{option.text}</Text>
      {amenities.length > 0 && (
        <View style={layout.wrap}>
          {amenities.map(({ id, title }) => (
            <Chip
              key={id}
              variant="field"
              icon={MapPin}
              iconColor="accent"
              label={title}
              aria-label={t("map.showOnMap", { name: title })}
              onPress={() => navigation.navigate("FocusedMap", { poiId: id })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
