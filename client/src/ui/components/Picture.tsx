import { Image } from "expo-image";
import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { colors } from "../tokens";

export type PictureSource = {
  /** An absolute URL or a bundled asset id. Without one, only the grey background shows. */
  source: string | number | undefined;
  /** Shown if `source` fails to load, such as a smaller copy that is cached for offline use. */
  fallbackSource?: string;
  /** Base64 ThumbHash, shown until `source` has loaded. */
  thumbhash?: string;
};

type PictureProps = PictureSource & {
  /** Omit for a decorative picture. */
  alt?: string;
  style?: StyleProp<ViewStyle>;
  /** Laid out over the picture. */
  children?: ReactNode;
};

const FADE_IN_DURATION_MS = 200;

export function Picture({
  source,
  fallbackSource,
  thumbhash,
  alt = "",
  style,
  children,
}: PictureProps): ReactElement {
  const [failedSource, setFailedSource] = useState<PictureSource["source"]>();

  return (
    <View style={[styles.frame, style]}>
      <Image
        source={source === failedSource ? fallbackSource : source}
        onError={fallbackSource ? () => setFailedSource(source) : undefined}
        placeholder={thumbhash ? { thumbhash } : undefined}
        placeholderContentFit="cover"
        contentFit="cover"
        transition={FADE_IN_DURATION_MS}
        cachePolicy="memory-disk"
        recyclingKey={source?.toString()}
        accessible={alt !== ""}
        accessibilityLabel={alt}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", backgroundColor: colors.divider },
});
