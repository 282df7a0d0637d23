.picker {
  outline: none;
}

.options {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(var(--option-width), 1fr));
  gap: var(--mantine-spacing-xs);
}

.options[data-type="session"] {
  --option-width: max(7.5rem, 30%);
}

.options[data-type="room"] {
  --option-width: 11rem;
}

.options[data-type="table"] {
  --option-width: 5rem;
}

.meal {
  grid-column: 1 / -1;
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
}

.option {
  display: flex;
  flex-direction: column;
  padding: 0.375rem var(--mantine-spacing-sm);
  font-size: var(--mantine-font-size-sm);
}

.option:enabled:hover {
  border-color: var(--mantine-color-blue-filled);
}

.option:enabled[data-checked] {
  box-shadow: inset 0 0 0 1px var(--mantine-color-blue-filled);
}

.options .option:disabled {
  border-color: transparent;
  background: var(--mantine-color-gray-1);
  color: var(--mantine-color-dimmed);
  cursor: not-allowed;
}

.options .option:disabled b {
  text-decoration: line-through;
}
