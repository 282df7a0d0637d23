import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MapSheet } from "@/components/map/MapSheet";
import { useAndroidBackButton } from "@/ui/hooks/useAndroidBackButton";
import { spacing } from "@/ui/tokens";

type PinSheetProps = {
  bottomInset: number;
  onClose: () => void;
  onBack: () => void;
  children: ReactNode;
};

export function PinSheet({ bottomInset, onClose, onBack, children }: PinSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  useAndroidBackButton(onBack);

  return (
    <MapSheet enablePanDownToClose topInset={insets.top} onClose={onClose}>
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom: Math.max(bottomInset, spacing.lg) }]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
