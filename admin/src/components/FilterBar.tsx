import { Card } from "@mantine/core";
import type { ReactElement, ReactNode } from "react";
import classes from "./FilterBar.module.css";

/** The search field and filters above a list. They share the width, and wrap when it runs out. */
export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card component="search" padding="md" mb="md" className={classes.filterBar}>
      {children}
    </Card>
  );
}
