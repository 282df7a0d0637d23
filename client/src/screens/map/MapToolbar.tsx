import { useNavigation } from "@react-navigation/native";
import CarFront from "lucide-react-native/icons/car-front";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SearchButton } from "@/ui/components/SearchButton";
import { layout, radii, shadows, spacing } from "@/ui/tokens";
import { MapButton } from "./MapButton";

type MapToolbarProps = { onSearch: () => void; onBack?: () => void };

export function MapToolbar({ onSearch, onBack }: MapToolbarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.toolbar}>
      {onBack && <MapButton icon={ChevronLeft} label={t("common.back")} onPress={onBack} />}
      <SearchButton label={t("map.search.title")} onPress={onSearch} style={styles.search} />
      {!onBack && (
        <>
          <MapButton
            icon={Info}
            label={t("amenities.title")}
            onPress={() => navigation.navigate("Amenities")}
          />
          <MapButton
            icon={CarFront}
            label={t("arrival.title")}
            onPress={() => navigation.navigate("GettingHere")}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { ...layout.row, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  search: { ...shadows.control, flex: 1, paddingVertical: 13, borderRadius: radii.pill },
});
