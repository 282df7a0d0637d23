import { Box, Group, type MantineColor, Text, ThemeIcon } from "@mantine/core";
import type { LucideIcon } from "lucide-react";
import type { ReactElement, ReactNode } from "react";

interface FactRowProps {
  icon: LucideIcon;
  color?: MantineColor;
  label: string;
  children: ReactNode;
}

export function FactRow({
  icon: Icon,
  color = "gray",
  label,
  children,
}: FactRowProps): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap" align="flex-start">
      <ThemeIcon color={color} mt={2}>
        <Icon size={18} />
      </ThemeIcon>
      <Box flex={1} fz="sm" fw={600} style={{ whiteSpace: "pre-line", overflowWrap: "anywhere" }}>
        <Text size="xs" c="dimmed">
          {label}
        </Text>
        {children}
      </Box>
    </Group>
  );
}
