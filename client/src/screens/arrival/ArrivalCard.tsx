import type { ArrivalKind, ArrivalOption } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAmenitiesQuery } from "@/hooks/catalogue";
import { Card } from "@/ui/components/Card";
import { Chip } from "@/ui/components/Chip";
import { Divider } from "@/ui/components/Divider";
import { IconTile } from "@/ui/components/IconTile";
import { Text } from "@/ui/components/Text";
import { layout, spacing } from "@/ui/tokens";
import { ARRIVAL_KINDS } from "./arrivalKinds";

type ArrivalCardProps = { kind: ArrivalKind; options: ArrivalOption[] };

/** The options of one kind, with links to where they end on the map. */
export function ArrivalCard({ kind, options }: ArrivalCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, amenityKind } = ARRIVAL_KINDS[kind];
  const amenities = useAmenitiesQuery().data?.filter(amenity => amenity.kind === amenityKind) ?? [];

  return (
    <Card style={styles.card}>
      {options.map(({ title, text }, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <View style={styles.option}>
            <View style={layout.row}>
              <IconTile icon={icon} />
              <Text role="heading" variant="subheading" style={layout.fill}>
                {title}
              </Text>
            </View>
            <Text color="textSecondary">{text}</Text>
          </View>
        </Fragment>
      ))}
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
  card: { gap: spacing.md },
  option: { gap: spacing.sm },
});
