import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/ui/tokens";

/** A virtualised list of cards between the gutters. */
export function CardList<Item extends { id: string }>({
  contentContainerStyle,
  ...props
}: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      keyExtractor={item => item.id}
      ItemSeparatorComponent={CardSeparator}
      // FlashList would keep the first visible card in place, hiding those that a filter adds above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
      {...props}
    />
  );
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  // flexGrow lets an empty state centre itself.
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  separator: { height: spacing.md },
});
