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
  border: 1px solid var(--mantine-color-gray-2);
  border-radius: var(--mantine-radius-lg);
  /* The second shadow, in the page's colour, hides the form in the gap below the footer. */
  box-shadow:
    var(--mantine-shadow-md),
    0 var(--mantine-spacing-xl) var(--mantine-color-gray-1);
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
