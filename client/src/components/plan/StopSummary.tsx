import type { Photo } from "@meltem/api-client";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { TextPair } from "@/ui/components/TextPair";
import { layout, radii } from "@/ui/tokens";

export type StopSummaryProps = {
  photo: Photo | undefined;
  title: string;
  subtitle: string;
  /** A time, above the title. */
  overline?: string;
  trailing?: ReactNode;
};

const THUMBNAIL_SIZE = 56;

/** A thumbnail beside a stop's name. It has no background or padding. */
export function StopSummary({
  photo,
  title,
  subtitle,
  overline,
  trailing,
}: StopSummaryProps): ReactElement {
  const resolvePhoto = useResolvePhoto();

  return (
    <View style={layout.row}>
      <Picture {...resolvePhoto(photo)} style={styles.thumbnail} />
      <View style={layout.fill}>
        {overline ? (
          <Text variant="labelSmall" color="accent">
            {overline}
          </Text>
        ) : null}
        <TextPair variant="label" title={title} subtitle={subtitle} />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
});
