.links {
  gap: 0 var(--mantine-spacing-lg);
}

.link {
  display: flex;
  gap: var(--mantine-spacing-xs);
  align-items: center;
  min-height: var(--control-height);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;
}
