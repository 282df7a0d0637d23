import { Card, type MantineColor, Stack, Text, ThemeIcon, Title } from "@mantine/core";
import type { LucideIcon } from "lucide-react";
import type { ReactElement, ReactNode } from "react";

interface EmptyStateProps {
  icon: LucideIcon;
  color?: MantineColor;
  title: string;
  /** What to do next. */
  description: string;
  action?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  color,
  title,
  description,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Card>
      <Stack align="center" ta="center" py="xl">
        <ThemeIcon size={64} radius="xl" color={color}>
          <Icon size={28} />
        </ThemeIcon>
        <Stack gap={4} maw={420}>
          <Title order={2}>{title}</Title>
          <Text size="sm" c="dimmed" textWrap="balance">
            {description}
          </Text>
        </Stack>
        {action}
      </Stack>
    </Card>
  );
}
