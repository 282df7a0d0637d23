import BottomSheet, { type BottomSheetProps } from "@gorhom/bottom-sheet";
import type { ReactElement, Ref } from "react";
import { StyleSheet } from "react-native";
import { SheetBackground } from "@/ui/components/SheetBackground";
import { SheetHandle } from "@/ui/components/SheetHandle";

/** A non-modal bottom sheet: the map above it stays usable. */
export function MapSheet(props: BottomSheetProps & { ref?: Ref<BottomSheet> }): ReactElement {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      containerStyle={styles.container}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Above the controls that float over the map.
  container: { zIndex: 2 },
});
