import { Button } from "@mantine/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import classes from "./Today.module.css";

interface ExpandableListProps {
  collapsedRowCount: number;
  /** The `li` elements. */
  children: ReactElement[];
}

export function ExpandableList({ collapsedRowCount, children }: ExpandableListProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const extraRowCount = children.length - collapsedRowCount;
  return (
    <>
      <ul className={classes.list}>
        {isExpanded ? children : children.slice(0, collapsedRowCount)}
      </ul>
      {extraRowCount > 0 && (
        <Button
          variant="light"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {isExpanded ? t("today.showFewer") : t("today.showMore", { count: extraRowCount })}
        </Button>
      )}
    </>
  );
}
