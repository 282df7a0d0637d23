.row {
  display: grid;
  grid-template-columns: 10rem minmax(0, 1fr) auto;
  gap: var(--mantine-spacing-xs);
  align-items: center;
  padding-top: var(--mantine-spacing-sm);
  border-top: 1px solid var(--mantine-color-gray-2);
}

.days {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(5.75rem, 1fr));
  gap: 0.25rem;
  margin: 0;
  font-size: var(--mantine-font-size-xs);
  text-align: center;
}

.day {
  padding: 0.375rem 0.125rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--mantine-color-blue-0);
  color: var(--mantine-color-dimmed);
}

.day[data-closed="true"] {
  background: var(--closed-pattern);
}

.day dd {
  margin: 0;
}

.times {
  color: var(--mantine-color-text);
  font-weight: 600;
}

@media (width < 75em) {
  .row {
    grid-template-columns: minmax(0, 1fr) auto;
  }

  .days {
    grid-area: 2 / 1 / auto / -1;
  }
}
