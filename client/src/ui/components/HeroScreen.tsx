import { type ReactElement, type ReactNode, useState } from "react";
import { type ScrollViewProps, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, layout, radii, sizes, spacing } from "../tokens";
import { FormScrollView } from "./FormScrollView";
import { HeroHeader, type HeroHeaderProps } from "./HeroHeader";
import { type GalleryPhoto, PhotoGallery } from "./PhotoGallery";
import { Screen } from "./Screen";
import { Scrim } from "./Scrim";

type HeroScreenProps = HeroHeaderProps & {
  photos: readonly GalleryPhoto[];
  footer?: ReactNode;
  refreshControl?: ScrollViewProps["refreshControl"];
  children: ReactNode;
};

/** The gallery's share of the window height. */
const HERO_HEIGHT_RATIO = 0.36;
const HEADER_HEIGHT = sizes.iconButton + 2 * spacing.sm;

/** A detail screen: photos under the status bar, and `children` on a white sheet that overlaps them. */
export function HeroScreen({
  photos,
  footer,
  refreshControl,
  children,
  ...headerProps
}: HeroScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const heroHeight = Math.round(useWindowDimensions().height * HERO_HEIGHT_RATIO);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const hasPhoto = photos.length > 0;
  const headerBottom = insets.top + HEADER_HEIGHT;
  const opaqueOffset = heroHeight - radii.sheet - headerBottom;

  return (
    <Screen background="surface">
      <HeroHeader {...headerProps} isOpaque={isHeaderOpaque} hasPhoto={hasPhoto} />
      <FormScrollView
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={event => setIsHeaderOpaque(event.nativeEvent.contentOffset.y > opaqueOffset)}
      >
        <PhotoGallery photos={photos} height={heroHeight} bottomInset={radii.sheet} />
        {hasPhoto && <Scrim edge="top" height={headerBottom} />}
        <View style={[styles.sheet, !footer && { marginBottom: insets.bottom }]}>{children}</View>
      </FormScrollView>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sheet: {
    ...layout.content,
    marginTop: -radii.sheet,
    paddingTop: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
