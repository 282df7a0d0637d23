.page {
  min-height: 100dvh;
  background: var(--mantine-color-white);
}

/* The hidden page's dialogs are in a portal, which React's Activity leaves visible. */
body:has(.page) :global(:is(.mantine-Modal-root, .mantine-Drawer-root, .mantine-Popover-dropdown)) {
  display: none;
}

.illustration {
  display: block;
  width: 100%;
  height: clamp(7rem, 60vh - 16rem, 15rem);
  object-fit: cover;
}

.sheet {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-lg);
  margin-top: calc(-1 * var(--mantine-radius-xl));
  padding: var(--mantine-spacing-lg) var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-xl);
  background: var(--mantine-color-white);
}

.step {
  width: 100%;
  max-width: 25rem;
  margin: auto;
}

.recipient {
  display: block;
  overflow-wrap: anywhere;
}

.codeInput {
  font-size: 1.75rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.75rem;
  text-align: center;
  text-indent: 0.75rem;
}

@media (width >= 62em) {
  .page {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 34rem;
    padding: var(--mantine-spacing-md);
  }

  .illustration {
    height: 100%;
    border-radius: var(--mantine-radius-xl);
    contain: size;
  }

  .sheet {
    margin-top: 0;
    padding: var(--mantine-spacing-md) 4rem 5rem 5rem;
  }
}
