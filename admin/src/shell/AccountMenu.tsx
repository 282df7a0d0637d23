import { Box, Button, Group, Popover, Stack, Text, UnstyledButton } from "@mantine/core";
import { type Locale, signOutStaff, updateCurrentMember } from "@meltem/api-client";
import { useMutation } from "@tanstack/react-query";
import { ChevronsUpDown, LogOut } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LanguageSwitch } from "@/components/LanguageSwitch";
import { MemberAvatar } from "@/components/MemberAvatar";
import { restartConsole } from "@/core/session";
import { useCurrentMember } from "@/hooks/useCurrentMember";

export function AccountMenu(): ReactElement {
  const { t, i18n } = useTranslation();
  const { name, email, role } = useCurrentMember();
  const signOut = useMutation({ mutationFn: () => signOutStaff(), onSuccess: restartConsole });
  const changeLocale = useMutation({
    mutationFn: async (locale: Locale) => {
      await updateCurrentMember({ body: { locale } });
      await i18n.changeLanguage(locale);
    },
  });

  return (
    <Popover position="top" width="target" trapFocus returnFocus withinPortal={false}>
      <Popover.Target>
        <UnstyledButton m="xs" p="xs" bdrs="md" aria-label={t("shell.account", { name })}>
          <Group gap="sm" wrap="nowrap">
            <MemberAvatar name={name} />
            <Box flex={1} miw={0}>
              <Text size="sm" fw={600} truncate>
                {name}
              </Text>
              <Text size="xs" c="dimmed">
                {t(`common.roles.${role}`)}
              </Text>
            </Box>
            <ChevronsUpDown size={16} />
          </Group>
        </UnstyledButton>
      </Popover.Target>
      <Popover.Dropdown p="sm">
        <Stack gap="xs">
          <Text size="xs" c="dimmed" truncate>
            {email}
          </Text>
          <LanguageSwitch onChange={changeLocale.mutate} />
          <Button
            variant="default"
            leftSection={<LogOut size={18} />}
            loading={signOut.isPending}
            onClick={() => signOut.mutate()}
          >
            {t("shell.signOut")}
          </Button>
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}
