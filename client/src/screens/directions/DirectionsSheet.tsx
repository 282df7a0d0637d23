import type BottomSheet from "@gorhom/bottom-sheet";
import { useBottomSheet } from "@gorhom/bottom-sheet";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useMemo,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MapSheet } from "@/components/map/MapSheet";
import { SheetHandle } from "@/ui/components/SheetHandle";
import { Touchable } from "@/ui/components/Touchable";
import { layout, sizes, spacing } from "@/ui/tokens";

type DirectionsSheetProps = {
  collapsedHeight: number;
  ref: Ref<BottomSheet>;
  children: ReactNode;
};

/** From the top of the safe area to just under the card with the two endpoints. */
export const ENDPOINTS_CLEARANCE = 110;

// The sheet passes no props of ours to its handle.
const IsExpandedContext = createContext(false);

/** Its content scrolls at either height, so that any step can be tapped with the map in view. */
export function DirectionsSheet({
  collapsedHeight,
  ref,
  children,
}: DirectionsSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [collapsedHeight, "100%"], [collapsedHeight]);

  return (
    <IsExpandedContext value={isExpanded}>
      <MapSheet
        ref={ref}
        snapPoints={snapPoints}
        topInset={insets.top + ENDPOINTS_CLEARANCE}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        handleComponent={ExpandHandle}
        onChange={index => setIsExpanded(index === 1)}
      >
        <VisibleArea>
          <ScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
          >
            {children}
          </ScrollView>
        </VisibleArea>
      </MapSheet>
    </IsExpandedContext>
  );
}

function ExpandHandle(): ReactElement {
  const { t } = useTranslation();
  const isExpanded = use(IsExpandedContext);
  const { collapse, expand } = useBottomSheet();

  return (
    <Touchable
      aria-label={t(isExpanded ? "directions.showMap" : "directions.expandSteps")}
      onPress={() => (isExpanded ? collapse() : expand())}
      style={styles.handle}
    >
      <SheetHandle />
    </Touchable>
  );
}

/** The sheet lays its content out at full height, part of which is off screen when collapsed. */
function VisibleArea({ children }: { children: ReactNode }): ReactElement {
  const { animatedPosition } = useBottomSheet();
  const hiddenPart = useAnimatedStyle(() => ({
    marginBottom: Math.max(0, animatedPosition.get()),
  }));

  return <Animated.View style={[layout.fill, hiddenPart]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  // The touch target reaches over the top of the content, where the middle holds no control.
  handle: { alignSelf: "center", width: 72, height: sizes.touchTarget, marginBottom: -spacing.xl },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
});
