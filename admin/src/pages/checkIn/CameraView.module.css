.camera {
  position: relative;
  flex: 1;
  min-height: 12rem;
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);
  background: var(--mantine-color-black);
  color: var(--mantine-color-white);
}

.video video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.frame {
  position: absolute;
  top: 50%;
  left: 50%;
  height: min(54%, 17rem);
  aspect-ratio: 1;
  border: 3px solid var(--mantine-color-white);
  border-radius: var(--mantine-radius-xl);
  box-shadow: 0 0 0 100vmax rgb(0 0 0 / 40%);
  translate: -50% -50%;
}

.footer {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  gap: var(--mantine-spacing-sm);
  align-items: center;
  justify-content: space-between;
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  background: rgb(0 0 0 / 65%);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}
