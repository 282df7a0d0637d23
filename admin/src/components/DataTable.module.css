.card {
  overflow-x: auto;
}

.value {
  overflow-wrap: break-word;
}

@media screen and (width < 48em) {
  .table,
  .table tbody {
    display: block;
  }

  .table thead {
    display: none;
  }

  .table tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: var(--mantine-spacing-xs) 0;
    align-items: center;
    padding: var(--mantine-spacing-md);
  }

  .table td {
    padding: 0;
  }

  .table td[data-label]:not(:first-child) {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: 5.5rem minmax(0, 1fr);
    gap: var(--mantine-spacing-xs);
    align-items: baseline;
  }

  .table td[data-label]:not(:first-child)::before {
    content: attr(data-label);
    color: var(--mantine-color-dimmed);
    font-size: var(--mantine-font-size-xs);
  }

  .table td[data-label]:has(.value:empty) {
    display: none;
  }

  .actions {
    grid-area: 1 / 2;
  }
}
