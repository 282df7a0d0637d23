import { ActionIcon, Box, Group, Text, Title } from "@mantine/core";
import { useDocumentTitle } from "@mantine/hooks";
import { ChevronLeft } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import classes from "./PageHeader.module.css";

interface PageHeaderProps {
  /** Also the title of the browser's tab. */
  title: string;
  description?: ReactNode;
  backPath?: string;
  actions?: ReactNode;
}

export function PageHeader({
  title,
  description,
  backPath,
  actions,
}: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  useDocumentTitle(`${title} · Meltem`);

  return (
    <Group mb="lg">
      {backPath && (
        <ActionIcon
          component={Link}
          to={backPath}
          variant="default"
          radius="xl"
          aria-label={t("common.back")}
        >
          <ChevronLeft size={20} />
        </ActionIcon>
      )}
      <Box flex="1 1 15rem">
        <Title>{title}</Title>
        {description && (
          <Text component="div" size="sm" c="dimmed" mt={2}>
            {description}
          </Text>
        )}
      </Box>
      {actions && (
        <Group gap="xs" className={classes.actions}>
          {actions}
        </Group>
      )}
    </Group>
  );
}
