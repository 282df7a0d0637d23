import { BottomSheetView } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { MapSheet } from "@/components/map/MapSheet";
import { DRAG_THRESHOLD } from "@/ui/components/SheetDialog";
import { useAndroidBackButton } from "@/ui/hooks/useAndroidBackButton";
import { spacing } from "@/ui/tokens";

type PinSheetProps = {
  bottomInset: number;
  onClose: () => void;
  onBack: () => void;
  children: ReactNode;
};

/** With very large text, the content scrolls within this much of the screen. */
const MAX_HEIGHT_FRACTION = 0.6;

export function PinSheet({ bottomInset, onClose, onBack, children }: PinSheetProps): ReactElement {
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_FRACTION;
  useAndroidBackButton(onBack);

  return (
    <MapSheet enablePanDownToClose activeOffsetY={DRAG_THRESHOLD} onClose={onClose}>
      <BottomSheetView>
        <ScrollView
          alwaysBounceVertical={false}
          style={{ maxHeight }}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: Math.max(bottomInset, spacing.lg) },
          ]}
        >
          {children}
        </ScrollView>
      </BottomSheetView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
