.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(12rem, 45%), 1fr));
  gap: var(--mantine-spacing-sm);
  margin: 0;
  padding: 0;
  list-style: none;
}

.photo {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--mantine-color-gray-2);
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-white);
  cursor: grab;
}

.photo[data-dragged] {
  opacity: 0.4;
}

.photo img {
  flex-grow: 1;
  width: 100%;
  aspect-ratio: 3 / 2;
  background: var(--mantine-color-gray-1);
  object-fit: cover;
}

.photo button {
  outline-offset: -2px;
}

.coverBadge {
  position: absolute;
  top: var(--mantine-spacing-xs);
  left: var(--mantine-spacing-xs);
}

.upload,
.addButton {
  display: flex;
  flex-direction: column;
  justify-content: center;
  min-height: 9rem;
  padding: var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-md);
}

.upload {
  gap: var(--mantine-spacing-xs);
  background: var(--mantine-color-gray-0);
}

.addItem:only-child {
  grid-column: 1 / -1;
}

.addButton {
  align-items: center;
  width: 100%;
  height: 100%;
  border: 1px dashed var(--mantine-color-gray-5);
  text-align: center;
}

.addButton:hover,
.addButton[data-active] {
  border-color: var(--mantine-color-blue-filled);
  background: var(--mantine-color-blue-0);
}

.failureText {
  flex: 1 1 14rem;
  overflow-wrap: anywhere;
}
