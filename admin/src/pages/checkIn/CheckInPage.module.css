/* Fills a phone's screen below the top bar, which puts the controls within a thumb's reach. */
.page {
  display: flex;
  flex-direction: column;
  max-width: 30rem;
  min-height: min(100dvh - 6.75rem, 50rem);
  margin-inline: auto;
}
