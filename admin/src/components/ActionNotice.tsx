import { Group, Text } from "@mantine/core";
import type { ReactElement, ReactNode } from "react";
import { Notice } from "./Notice";

interface ActionNoticeProps {
  title: string;
  description: string;
  action: ReactNode;
}

/** A warning with the button that resolves it. */
export function ActionNotice({ title, description, action }: ActionNoticeProps): ReactElement {
  return (
    <Notice tone="warning">
      <Group gap="sm">
        <Text size="sm" flex="1 1 14rem">
          <Text span inherit display="block" fw={600}>
            {title}
          </Text>
          {description}
        </Text>
        {action}
      </Group>
    </Notice>
  );
}
