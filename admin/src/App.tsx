import "dayjs/locale/tr";
import { MantineProvider } from "@mantine/core";
import { DatesProvider } from "@mantine/dates";
import { Notifications } from "@mantine/notifications";
import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { RouterProvider } from "react-router/dom";
import { queryClient } from "./core/queryClient";
import { useLocale } from "./hooks/useLocale";
import { router } from "./shell/router";
import { createConsoleTheme } from "./theme/theme";

export function App(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const theme = useMemo(() => createConsoleTheme(t), [t]);

  useEffect(() => {
    document.documentElement.lang = locale;
  }, [locale]);

  return (
    <QueryClientProvider client={queryClient}>
      <MantineProvider theme={theme} forceColorScheme="light">
        <DatesProvider settings={{ locale, weekendDays: [] }}>
          <Notifications position="top-center" />
          <RouterProvider router={router} />
        </DatesProvider>
      </MantineProvider>
    </QueryClientProvider>
  );
}
