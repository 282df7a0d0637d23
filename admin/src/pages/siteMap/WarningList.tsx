import { List } from "@mantine/core";
import type { Key, ReactNode } from "react";
import { Notice } from "@/components/Notice";

interface WarningListProps {
  title: string;
  description: string;
  items: { id: Key; name: string }[];
}

/** Renders nothing without items. */
export function WarningList({ title, description, items }: WarningListProps): ReactNode {
  if (items.length === 0) return null;
  return (
    <Notice tone="warning" title={title}>
      {description}
      <List size="sm" mt="xs" style={{ columnWidth: "18rem", columnGap: "2rem" }}>
        {items.map(({ id, name }) => (
          <List.Item key={id}>{name}</List.Item>
        ))}
      </List>
    </Notice>
  );
}
