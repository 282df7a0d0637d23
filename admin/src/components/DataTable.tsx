import { Card, Group, Table, VisuallyHidden } from "@mantine/core";
import type { Key, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import classes from "./DataTable.module.css";

export interface Column<Row> {
  header: string;
  width?: number | string;
  renderCell: (row: Row) => ReactNode;
}

interface DataTableProps<Row> {
  /** The table's accessible name. */
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  renderActions?: (row: Row) => ReactNode;
}

/** On a phone each row becomes a block, headed by its first cell. */
export function DataTable<Row extends { id: Key }>({
  label,
  columns,
  rows,
  renderActions,
}: DataTableProps<Row>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padding={0} className={classes.card}>
      <Table
        aria-label={label}
        className={classes.table}
        horizontalSpacing="md"
        verticalSpacing="sm"
      >
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header, width }) => (
              <Table.Th key={header} w={width}>
                {header}
              </Table.Th>
            ))}
            {renderActions && (
              <Table.Th w={0}>
                <VisuallyHidden>{t("common.actions")}</VisuallyHidden>
              </Table.Th>
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(row => (
            <Table.Tr key={row.id}>
              {columns.map(({ header, renderCell }) => (
                <Table.Td key={header} data-label={header}>
                  <div className={classes.value}>{renderCell(row)}</div>
                </Table.Td>
              ))}
              {renderActions && (
                <Table.Td className={classes.actions}>
                  <Group gap={4} justify="flex-end" wrap="nowrap">
                    {renderActions(row)}
                  </Group>
                </Table.Td>
              )}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Card>
  );
}
