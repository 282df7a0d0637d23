import { Group, Text, ThemeIcon } from "@mantine/core";
import type { Meal } from "@meltem/api-client";
import { Coffee, Croissant, Moon, Sun } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const MEAL_ICONS = { breakfast: Coffee, brunch: Croissant, lunch: Sun, dinner: Moon };

export function MealLabel({ meal, caption }: { meal: Meal; caption?: string }): ReactElement {
  const { t } = useTranslation();
  const Icon = MEAL_ICONS[meal];
  return (
    <Group gap="sm" wrap="nowrap">
      <ThemeIcon color="orange">
        <Icon size={18} />
      </ThemeIcon>
      <div>
        <Text size="sm" fw={600}>
          {t(`catalogue.meals.${meal}`)}
        </Text>
        {caption && (
          <Text size="xs" c="dimmed">
            {caption}
          </Text>
        )}
      </div>
    </Group>
  );
}
