.pageFooter,
.dialogFooter {
  position: sticky;
  z-index: 5;
  background: var(--mantine-color-white);
}

.pageFooter {
  bottom: var(--mantine-spacing-sm);
  margin-top: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-lg);
  box-shadow: var(--mantine-shadow-md);
}

/* Keeps a focused input from scrolling behind the footer. */
html:has(.pageFooter),
[role="dialog"]:has(.dialogFooter) {
  scroll-padding-block: 6rem;
}

.dialogFooter {
  bottom: 0;
  margin: var(--mantine-spacing-lg) calc(-1 * var(--mantine-spacing-lg))
    calc(-1 * var(--mantine-spacing-lg));
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  border-top: 1px solid var(--mantine-color-gray-2);
}
