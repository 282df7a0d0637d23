import { ActionIcon, Box, type BoxProps, Card, Flex, Stack, Text, Title } from "@mantine/core";
import type { StaffPhoto } from "@meltem/api-client";
import { type LucideIcon, Pencil } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import classes from "./Content.module.css";

// Each of these opens the editor of the row `id` from its list.

interface EditorLinkProps {
  id: string;
  name: string;
}

interface CoverProps {
  photo?: StaffPhoto;
  /** Shown in `color` when there is no photo. */
  icon: LucideIcon;
  color: string;
}

export function RowLink({
  id,
  name,
  caption,
  ...coverProps
}: EditorLinkProps & CoverProps & { caption: string }): ReactElement {
  return (
    <Flex component={Link} to={id} gap="sm" align="center" className={classes.link}>
      <Cover {...coverProps} w={72} bdrs="sm" />
      <div>
        <Text size="sm" fw={600} className={classes.name}>
          {name}
        </Text>
        <Text size="xs" c="dimmed">
          {caption}
        </Text>
      </div>
    </Flex>
  );
}

export function EditLink({ id, name }: EditorLinkProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionIcon component={Link} to={id} aria-label={t("content.edit", { name })}>
      <Pencil size={18} />
    </ActionIcon>
  );
}

export function CardLink({
  id,
  name,
  children,
  ...coverProps
}: EditorLinkProps & CoverProps & { children: ReactNode }): ReactElement {
  return (
    <Card component={Link} to={id} padding={0} className={`${classes.link} ${classes.card}`}>
      <Cover {...coverProps} w="100%" />
      <Stack gap={4} p="md">
        <Title order={2} size="h3" className={classes.name}>
          {name}
        </Title>
        {children}
      </Stack>
    </Card>
  );
}

function Cover({ photo, icon: Icon, color, ...boxProps }: CoverProps & BoxProps): ReactElement {
  const coverProps = { ...boxProps, bg: `${color}.1`, c: color, className: classes.cover };
  if (photo)
    return <Box component="img" src={photo.listUrl} alt="" loading="lazy" {...coverProps} />;
  return (
    <Box {...coverProps}>
      <Icon size={22} />
    </Box>
  );
}
