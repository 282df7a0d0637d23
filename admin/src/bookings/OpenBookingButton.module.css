.button {
  display: block;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  overflow-wrap: anywhere;
}

.button::after {
  content: "";
  position: absolute;
  inset: 0;
}

:is(tr, li):has(.button) {
  position: relative;
}

:is(tr, li):has(.button:hover, .button:active) {
  background: var(--mantine-color-gray-0);
}
