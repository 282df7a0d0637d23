import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NavLink } from "react-router";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import classes from "./Navigation.module.css";
import { listSidebarGroups } from "./sections";

export function Navigation({ onNavigate }: { onNavigate?: () => void }): ReactElement {
  const { t } = useTranslation();
  const member = useCurrentMember();
  return (
    <nav aria-label={t("shell.menu")} className={classes.navigation}>
      {listSidebarGroups(member).map(group => (
        <div key={group.name}>
          <p className={classes.groupName}>{t(`shell.groups.${group.name}`)}</p>
          {group.sections.map(({ name, path, icon: Icon }) => (
            <NavLink key={name} to={path} className={classes.link} onClick={onNavigate}>
              <Icon size={18} />
              {t(`shell.sections.${name}`)}
            </NavLink>
          ))}
        </div>
      ))}
    </nav>
  );
}
