.sheet {
  display: block;
  overflow: visible;
}

.table {
  width: 100%;
  margin-top: var(--mantine-spacing-md);
  border-collapse: collapse;
  font-size: var(--mantine-font-size-sm);
  table-layout: fixed;
}

.table tr {
  border-bottom: 1px solid var(--mantine-color-gray-4);
  break-inside: avoid;
}

.table :is(td, th) {
  padding: 0.375rem 0.5rem 0.375rem 0;
  text-align: start;
  vertical-align: top;
  overflow-wrap: anywhere;
}

.title {
  border-bottom: 2px solid var(--mantine-color-black);
}

.columnNames {
  color: var(--mantine-color-dimmed);
  white-space: nowrap;
}

@media screen and (width < 48em) {
  .table,
  .table :is(thead, tbody, tr, td) {
    display: block;
  }

  .table .columnNames {
    display: none;
  }

  .table tbody tr {
    display: grid;
    grid-template-columns: 4.75rem minmax(0, 1fr) auto;
    padding-block: var(--mantine-spacing-xs);
  }

  .table tbody td {
    grid-column: 2;
    padding: 0;
  }

  .table tbody td:first-child {
    grid-area: 1 / 1 / span 5;
  }

  .table tbody td:last-child {
    grid-area: 1 / 3;
  }
}

@media print {
  .controls {
    display: none;
  }

  .sheet {
    padding: 0;
    box-shadow: none;
  }

  .table {
    font-size: 9pt;
  }
}
