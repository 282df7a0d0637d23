import { ActionIcon, Drawer } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { Menu } from "lucide-react";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Outlet, ScrollRestoration } from "react-router";
import { Wordmark } from "@/components/Wordmark";
import { AccountMenu } from "./AccountMenu";
import { Navigation } from "./Navigation";
import { OfflineBanner } from "./OfflineBanner";
import classes from "./Shell.module.css";
import { UnsavedChangesBlocker } from "./UnsavedChangesBlocker";

export function Shell(): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, menu] = useDisclosure();
  const mainRef = useRef<HTMLElement>(null);

  return (
    <div className={classes.shell}>
      <button type="button" className={classes.skipButton} onClick={() => mainRef.current?.focus()}>
        {t("shell.skipToContent")}
      </button>
      <header className={classes.sidebar}>
        <div className={classes.wordmark}>
          <Wordmark />
        </div>
        <Navigation />
        <AccountMenu />
      </header>
      <header className={classes.topBar}>
        <Wordmark />
        <ActionIcon aria-label={t("shell.openMenu")} onClick={menu.open}>
          <Menu />
        </ActionIcon>
      </header>
      <Drawer
        opened={isMenuOpen}
        onClose={menu.close}
        title={t("shell.menu")}
        position="right"
        size={300}
        classNames={{ content: classes.drawerContent, body: classes.drawerBody }}
      >
        <Navigation onNavigate={menu.close} />
        <AccountMenu />
      </Drawer>
      <main ref={mainRef} tabIndex={-1} className={classes.main}>
        <OfflineBanner />
        <Outlet />
      </main>
      <UnsavedChangesBlocker />
      {/* Every full page load has the same `key`, so the path tells them apart. */}
      <ScrollRestoration getKey={({ key, pathname }) => `${key} ${pathname}`} />
    </div>
  );
}
