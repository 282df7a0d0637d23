import { Box, Button, Card, Group, Text, ThemeIcon } from "@mantine/core";
import { ArrowRight, type LucideIcon } from "lucide-react";
import type { ReactElement } from "react";
import { Link } from "react-router";

interface NextStepNoticeProps {
  icon: LucideIcon;
  title: string;
  description: string;
  actionLabel: string;
  path: string;
}

/** Leads to the availability that a row still needs before visitors can book it. */
export function NextStepNotice({
  icon: Icon,
  title,
  description,
  actionLabel,
  path,
}: NextStepNoticeProps): ReactElement {
  return (
    <Card role="note" padding="md" bg="blue.1" shadow="none" bd="1px solid blue.3">
      <Group>
        <ThemeIcon variant="white">
          <Icon size={20} />
        </ThemeIcon>
        <Box flex="1 1 12rem">
          <Text fw={600}>{title}</Text>
          <Text size="sm">{description}</Text>
        </Box>
        <Button component={Link} to={path} rightSection={<ArrowRight size={18} />}>
          {actionLabel}
        </Button>
      </Group>
    </Card>
  );
}
