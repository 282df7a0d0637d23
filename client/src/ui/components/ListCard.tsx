import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../tokens";
import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card of `ListRow`, `SwitchRow` or `FactRow` children, with dividers between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  divider: { marginVertical: 2 },
});
