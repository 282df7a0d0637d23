.navigation {
  flex: 1;
  padding: 0 var(--mantine-spacing-sm) var(--mantine-spacing-xs);
  overflow-y: auto;
  border-bottom: 1px solid var(--mantine-color-gray-2);
  scrollbar-width: thin;
}

.groupName {
  margin: var(--mantine-spacing-sm) var(--mantine-spacing-sm) 0.125rem;
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
}

.link {
  display: flex;
  gap: var(--mantine-spacing-sm);
  align-items: center;
  min-height: var(--control-height);
  padding-inline: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  color: inherit;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;
}

.link:hover,
.link:active {
  background: var(--mantine-color-gray-0);
}

.link:focus-visible {
  outline: 2px solid var(--mantine-color-blue-filled);
  outline-offset: -2px;
}

.link[aria-current="page"] {
  background: var(--mantine-color-blue-light);
  color: var(--mantine-color-blue-light-color);
}

/* With a mouse, lower rows let an administrator's whole menu fit a laptop's screen. */
@media (pointer: fine) {
  .link {
    min-height: 2rem;
  }
}
