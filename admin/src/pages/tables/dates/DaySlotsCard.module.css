.slots {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5.5rem, 1fr));
  gap: var(--mantine-spacing-xs);
  margin: 0;
  padding: 0;
  list-style: none;
}

.slot {
  padding: var(--mantine-spacing-xs) 0.625rem 0.625rem;
  border: 1px solid var(--mantine-color-gray-2);
  border-radius: var(--mantine-radius-md);
}

.slot[data-booked="true"] {
  border-color: var(--mantine-color-blue-3);
  background: var(--mantine-color-blue-0);
}

.slot[data-closed="true"] {
  border-color: var(--mantine-color-gray-4);
  background: var(--closed-pattern);
}
