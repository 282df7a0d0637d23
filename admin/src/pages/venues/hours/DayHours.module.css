.day {
  display: grid;
  grid-template-columns: 10rem minmax(0, 1fr) auto;
  align-items: start;
  padding-block: var(--mantine-spacing-xs);
}

.day + .day {
  border-top: 1px solid var(--mantine-color-gray-2);
}

.closed {
  line-height: var(--control-height);
}

@media (width < 62em) {
  .day {
    grid-template-columns: minmax(0, 1fr) auto auto;
  }

  .periods {
    grid-area: 2 / 1 / auto / -1;
  }
}
