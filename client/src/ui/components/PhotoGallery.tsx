import { type ReactElement, useState } from "react";
import {
  FlatList,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { applyOpacity, colors, radii, spacing } from "../tokens";
import { Picture, type PictureSource } from "./Picture";

export type GalleryPhoto = PictureSource & { alt: string };

type PhotoGalleryProps = {
  photos: readonly GalleryPhoto[];
  height: number;
  /** Points at the bottom that another view covers. The page indicator stays above them. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
};

export function PhotoGallery({
  photos,
  height,
  bottomInset = 0,
  style,
}: PhotoGalleryProps): ReactElement {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const width = measuredWidth || windowWidth;

  return (
    <View
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={[styles.gallery, { height }, style]}
    >
      <FlatList
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={2}
        data={photos}
        renderItem={({ item }) => <Picture {...item} style={{ width, height }} />}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      />
      {photos.length > 1 && (
        <View aria-hidden style={[styles.indicator, { bottom: bottomInset + spacing.md }]}>
          {photos.map((photo, index) => (
            <View
              key={photo.source}
              style={[styles.dot, index === pageIndex && styles.currentDot]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { overflow: "hidden", backgroundColor: colors.divider },
  indicator: {
    position: "absolute",
    alignSelf: "center",
    flexDirection: "row",
    gap: spacing.xs,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.scrim, 0.45),
    pointerEvents: "none",
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    opacity: 0.6,
  },
  currentDot: { width: 16, opacity: 1 },
});
