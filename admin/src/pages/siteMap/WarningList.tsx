import { List, Spoiler } from "@mantine/core";
import type { Key, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";

const COLLAPSED_HEIGHT_PIXELS = 110;

interface WarningListProps {
  title: string;
  description: string;
  items: { id: Key; name: string }[];
}

/** Renders nothing without items. */
export function WarningList({ title, description, items }: WarningListProps): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <Notice tone="warning" title={title}>
      {description}
      <Spoiler
        mt="xs"
        maxHeight={COLLAPSED_HEIGHT_PIXELS}
        showLabel={t("siteMap.showAll")}
        hideLabel={t("siteMap.showFewer")}
        styles={{ control: { fontSize: "inherit" } }}
      >
        <List size="sm">
          {items.map(({ id, name }) => (
            <List.Item key={id}>{name}</List.Item>
          ))}
        </List>
      </Spoiler>
    </Notice>
  );
}
