import { Box, Card, Group, Stack, Text, Title } from "@mantine/core";
import type { ReactElement, ReactNode } from "react";

interface SectionCardProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function SectionCard({
  title,
  description,
  actions,
  children,
}: SectionCardProps): ReactElement {
  return (
    <Card component="section" aria-label={title} p={{ base: "md", sm: "lg" }}>
      <Stack>
        <Group gap="xs">
          <Box flex="1 1 12rem">
            <Title order={2}>{title}</Title>
            {description && (
              <Text size="sm" c="dimmed">
                {description}
              </Text>
            )}
          </Box>
          {actions}
        </Group>
        {children}
      </Stack>
    </Card>
  );
}
