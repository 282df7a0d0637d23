@media (width < 36em) {
  .actions {
    width: 100%;
  }

  .actions > * {
    flex-grow: 1;
  }
}

.actions:empty {
  display: none;
}
