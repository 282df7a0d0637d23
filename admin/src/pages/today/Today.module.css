.columns,
.column {
  display: grid;
  gap: var(--mantine-spacing-md);
}

.columns {
  grid-template-columns: repeat(auto-fit, minmax(min(26rem, 100%), 1fr));
}

.list {
  margin: 0 calc(-1 * var(--mantine-spacing-xs)) calc(-1 * var(--mantine-spacing-xs));
  padding: 0;
  list-style: none;
}

.list > li {
  border-top: 1px solid var(--mantine-color-gray-2);
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  align-items: center;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-xs);
  color: inherit;
  text-decoration: none;
}

a.row:is(:hover, :active) {
  background: var(--mantine-color-gray-0);
}

/* A phone has no room for a label above each of the fourteen bars. */
@media (width < 48em) {
  .chart :global(.recharts-label-list) {
    display: none;
  }
}
