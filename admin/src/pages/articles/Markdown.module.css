.pane {
  display: grid;
  grid-template: var(--control-height) 1fr / minmax(0, 1fr);
}

.preview {
  padding: var(--mantine-spacing-md);
  border: 1px solid var(--mantine-color-gray-2);
  border-radius: var(--mantine-radius-md);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;
}

.preview :is(p, ul, ol) {
  margin-bottom: var(--mantine-spacing-sm);
}

.preview :is(h2, h3):not(:first-child) {
  margin-top: var(--mantine-spacing-md);
}

.preview a {
  text-decoration: underline;
}

.preview blockquote {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md) 1px;
  font-size: inherit;
}
