.content {
  display: flex;
  flex-direction: column;
  overflow-wrap: anywhere;
}

.header,
.description {
  background: var(--outcome-color);
  color: var(--mantine-color-white);
  text-align: center;
  text-wrap: balance;
}

.content .header {
  position: static;
  border-radius: 0;
  flex: 1 0 auto;
  align-items: flex-end;
  justify-content: center;
  padding: 3dvh var(--mantine-spacing-md) 0;
}

.content .title {
  font-family: var(--title-font);
  font-size: 1.75rem;
  line-height: 1.25;
}

.title .icon {
  display: block;
  width: clamp(3.5rem, 22dvh - 5rem, 6.5rem);
  height: auto;
  margin: 0 auto 1.5dvh;
  padding: 2dvh;
  border-radius: 50%;
  background: var(--mantine-color-white);
  color: var(--outcome-color);
  overflow: visible;
  stroke-width: 2.2;
}

.body {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  padding: 0;
}

.description {
  flex: 1;
  /* Overlaps the header, since a fractional height would leave a white line between them. */
  margin: -1px 0 0;
  padding: 0.25rem var(--mantine-spacing-lg) 3dvh;
}

.footer {
  position: sticky;
  bottom: 0;
  padding: var(--mantine-spacing-md);
  background: var(--mantine-color-white);
}

@media (width < 36em) {
  .inner {
    padding: 0;
  }

  .content {
    flex-basis: 100%;
    height: 100dvh;
    max-height: none;
    border-radius: 0;
  }
}
