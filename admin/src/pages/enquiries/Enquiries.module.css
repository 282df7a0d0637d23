.panes {
  display: flex;
  gap: var(--mantine-spacing-md);
  align-items: flex-start;
}

.listPane {
  flex: 2;
  min-width: 0;
}

.detailPane {
  flex: 3;
  min-width: 0;
  overflow-wrap: anywhere;
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.list li + li {
  border-top: 1px solid var(--mantine-color-gray-2);
}

.item {
  display: block;
  width: 100%;
  padding: var(--mantine-spacing-md);
  outline-offset: -2px;
}

.item:is(:hover, :active) {
  background: var(--mantine-color-gray-0);
}

.item[aria-current="true"] {
  background: var(--mantine-color-blue-0);
  box-shadow: inset 3px 0 var(--mantine-color-blue-filled);
}

.message {
  white-space: pre-wrap;
}

.replyFooter {
  margin-top: var(--mantine-spacing-md);
}

/* A phone shows one pane at a time. */
@media (width < 48em) {
  .panes > [data-secondary] {
    display: none;
  }
}

@media (width >= 48em) {
  .list {
    max-height: max(20rem, 100dvh - 13rem);
    overflow-y: auto;
  }
}
