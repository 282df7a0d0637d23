.content,
.body {
  display: flex;
  flex-direction: column;
}

.header {
  flex-shrink: 0;
  padding-block: var(--mantine-spacing-md) var(--mantine-spacing-sm);
}

.body {
  flex: 1 0 auto;
  gap: var(--mantine-spacing-lg);
  overflow-wrap: anywhere;
}

.actionBar {
  position: sticky;
  bottom: 0;
  margin: auto calc(-1 * var(--mantine-spacing-lg)) calc(-1 * var(--mantine-spacing-lg));
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  border-top: 1px solid var(--mantine-color-gray-2);
  background: var(--mantine-color-white);
}

.actionBar > * {
  flex-grow: 1;
  padding-inline: var(--mantine-spacing-sm);
}
