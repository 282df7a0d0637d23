.table {
  width: 100%;
  overflow: hidden;
  border-collapse: collapse;
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-gray-0);
  font-size: var(--mantine-font-size-xs);
  table-layout: fixed;
}

.table th {
  color: var(--mantine-color-dimmed);
  font-weight: 400;
}

.table :is(td, th) {
  padding: 0.3125rem 0.625rem;
  text-align: start;
  text-wrap: balance;
  vertical-align: top;
  overflow-wrap: normal;
}

.corner {
  width: 4.25rem;
}

.table .after {
  background: var(--mantine-color-violet-light);
  color: var(--mantine-color-violet-8);
  font-weight: 600;
}
