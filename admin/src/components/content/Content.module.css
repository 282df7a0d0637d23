.editor {
  max-width: 68rem;
}

.link {
  color: inherit;
  text-decoration: none;
  overflow-wrap: anywhere;
}

.link:hover .name {
  color: var(--mantine-color-blue-filled);
}

.cover {
  display: grid;
  flex-shrink: 0;
  place-items: center;
  aspect-ratio: 3 / 2;
  object-fit: cover;
}

.cardGrid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(17rem, 100%), 1fr));
  gap: var(--mantine-spacing-md);
}

.card:hover {
  box-shadow: var(--mantine-shadow-md);
}
