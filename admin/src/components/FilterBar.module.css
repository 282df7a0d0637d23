.filterBar {
  flex-flow: row wrap;
  gap: var(--mantine-spacing-sm);
  align-items: flex-end;
}

.filterBar > * {
  flex: 1 1 8.5rem;
  min-width: 0;
}
