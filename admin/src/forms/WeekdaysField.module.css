.days {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(var(--control-height), 1fr));
  gap: 0.375rem;
}

.day {
  min-height: var(--control-height);
  border-color: var(--mantine-color-gray-4);
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-sm);
  text-align: center;
}

.day[data-checked] {
  border-color: var(--mantine-color-blue-filled);
  background: var(--mantine-color-blue-1);
  color: var(--mantine-color-blue-filled);
  font-weight: 600;
}
