import { Box, Text, ThemeIcon } from "@mantine/core";
import { ChevronRight, Store } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { EmptyState } from "@/components/EmptyState";
import { SectionCard } from "@/components/SectionCard";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import classes from "./Today.module.css";

const SETUP_STEPS = [
  { name: "siteMap", path: "/site-map" },
  { name: "destination", path: "/destination" },
  { name: "amenities", path: "/amenities" },
  { name: "venues", path: "/venues" },
] as const;

export function NoVenuesState(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentMember();

  if (role !== "administrator") {
    return (
      <EmptyState
        icon={Store}
        title={t("venues.empty.title")}
        description={t("venues.noneAssigned")}
      />
    );
  }
  return (
    <SectionCard title={t("today.setup.title")} description={t("today.setup.description")}>
      <ol className={classes.list}>
        {SETUP_STEPS.map(({ name, path }, index) => (
          <li key={name}>
            <Link to={path} className={classes.row}>
              <ThemeIcon fw={600}>{index + 1}</ThemeIcon>
              <Box flex={1}>
                <Text size="sm" fw={600}>
                  {t(`today.setup.${name}.title`)}
                </Text>
                <Text size="xs" c="dimmed">
                  {t(`today.setup.${name}.description`)}
                </Text>
              </Box>
              <ChevronRight size={18} />
            </Link>
          </li>
        ))}
      </ol>
    </SectionCard>
  );
}
