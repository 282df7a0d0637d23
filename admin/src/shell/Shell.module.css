.main {
  width: 100%;
  min-width: 0;
  max-width: 90rem;
  margin-inline: auto;
  padding: var(--mantine-spacing-lg) var(--mantine-spacing-md);
  outline: none;
}

.sidebar,
.topBar {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-app);
  display: none;
  background: var(--mantine-color-white);
  box-shadow: var(--mantine-shadow-sm);
}

.wordmark {
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg) 0.25rem;
}

.drawerContent,
.drawerBody {
  display: flex;
  flex-direction: column;
}

.drawerBody {
  flex: 1;
  min-height: 0;
  padding: 0;
}

.skipButton {
  position: fixed;
  top: var(--mantine-spacing-sm);
  left: var(--mantine-spacing-sm);
  z-index: var(--mantine-z-index-max);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border: 0;
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-black);
  color: var(--mantine-color-white);
}

.skipButton:not(:focus) {
  clip-path: inset(50%);
}

@media screen and (width < 62em) {
  .topBar {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  }
}

@media screen and (width >= 62em) {
  .shell {
    display: grid;
    grid-template-columns: 15.5rem minmax(0, 1fr);
  }

  .sidebar {
    display: flex;
    flex-direction: column;
    height: 100dvh;
  }

  .main {
    padding: var(--mantine-spacing-xl);
  }
}
