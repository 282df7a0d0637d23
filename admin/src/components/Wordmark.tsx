import { Group, Image, Text } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import iconUrl from "@/assets/icon.svg";

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <Group gap="sm" wrap="nowrap">
      <Image src={iconUrl} alt="" w={40} h={40} radius="md" />
      <div>
        <Text ff="var(--title-font)" fw={600} size="lg" lh={1.2} c="blue">
          Meltem
        </Text>
        <Text size="xs" lh={1.3} c="dimmed">
          {t("common.consoleName")}
        </Text>
      </div>
    </Group>
  );
}
