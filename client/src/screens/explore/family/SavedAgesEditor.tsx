import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AGE_COLUMN_COUNT, useAgeOptions } from "@/components/event/useAgeOptions";
import { QueryState } from "@/components/QueryState";
import { formatAge } from "@/domain/events/eventLabels";
import { useDestinationQuery } from "@/hooks/catalogue";
import { Chip } from "@/ui/components/Chip";
import { ChoiceTile } from "@/ui/components/ChoiceTile";
import { Grid } from "@/ui/components/Grid";
import { Skeleton } from "@/ui/components/Skeleton";
import { Text } from "@/ui/components/Text";
import { layout, sizes, spacing } from "@/ui/tokens";

type SavedAgesEditorProps = { ages: number[]; onChange(ages: number[]): void };

/** A tap on an age adds a child, so twins are two taps on the same one. */
export function SavedAgesEditor({ ages, onChange }: SavedAgesEditorProps): ReactElement {
  const { t } = useTranslation();
  const options = useAgeOptions();
  const destinationQuery = useDestinationQuery();
  const savedChildren = ages.map((age, index) => ({
    id: `${index}/${age}`,
    index,
    label: formatAge(age, t),
  }));

  function addChild(age: number): void {
    onChange([...ages, age].sort((first, second) => first - second));
  }

  return (
    <View style={styles.editor}>
      <Text color="textSecondary">{t("family.filters.agesHint")}</Text>
      <QueryState query={destinationQuery} skeleton={<Skeleton height={3 * sizes.field} />}>
        {({ limits }) => (
          <Grid columnCount={AGE_COLUMN_COUNT}>
            {options.map(({ value, label }) => (
              <ChoiceTile
                key={value}
                label={label}
                aria-label={t("family.filters.addChild", { age: formatAge(value, t) })}
                disabled={ages.length >= limits.maxSessionGuests}
                onPress={() => addChild(value)}
              />
            ))}
          </Grid>
        )}
      </QueryState>
      <View style={styles.children}>
        {ages.length === 0 && <Text color="textSecondary">{t("family.filters.noAges")}</Text>}
        {savedChildren.map(child => (
          <Chip
            key={child.id}
            selected
            role="button"
            icon={X}
            label={child.label}
            aria-label={t("family.filters.removeChild", { age: child.label })}
            onPress={() => onChange(ages.filter((_, index) => index !== child.index))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
  // A constant height keeps the tiles still when the first child is added.
  children: { ...layout.wrap, alignContent: "center", minHeight: sizes.touchTarget },
});
