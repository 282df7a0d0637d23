.scroller {
  max-height: max(26rem, 100dvh - 17.5rem);
  overflow: auto;
  scroll-padding: 3.5rem 0 2.5rem 6.5rem;
}

.scroller[aria-busy="true"] {
  opacity: 0.5;
}

.grid {
  width: 100%;
  border-spacing: 0;
  font-size: var(--mantine-font-size-xs);
  text-align: center;
  white-space: nowrap;
}

.grid td {
  padding: 0;
}

.grid :is(thead, tfoot) {
  position: sticky;
  z-index: 2;
  background: var(--mantine-color-white);
  box-shadow: 0 0 0 1px var(--mantine-color-gray-2);
}

.grid thead {
  top: 0;
}

.grid tfoot {
  bottom: 0;
  height: 2.5rem;
  font-weight: 600;
}

.grid thead th {
  padding-block: var(--mantine-spacing-xs);
}

.grid th[data-weekend="true"] {
  background: var(--mantine-color-gray-0);
}

.grid th[aria-current] {
  background: var(--mantine-color-blue-1);
  color: var(--mantine-color-blue-filled);
}

.weekday {
  display: block;
  font-weight: 400;
}

.rowHeader {
  position: sticky;
  left: 0;
  z-index: 1;
  width: 6rem;
  padding: 0 var(--mantine-spacing-xs) 0 var(--mantine-spacing-md);
  background: var(--mantine-color-white);
  color: var(--mantine-color-dimmed);
  font-weight: 400;
  text-align: left;
}

.groupHeader {
  padding: var(--mantine-spacing-sm) 0 0.125rem;
  border-top: 1px solid var(--mantine-color-gray-2);
  text-align: left;
}

.groupTitle {
  position: sticky;
  left: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--mantine-spacing-sm);
  align-items: baseline;
  width: fit-content;
  max-width: 88vw;
  padding-inline: var(--mantine-spacing-md);
  white-space: normal;
}

.lines {
  display: grid;
  grid-template-rows: 2.25rem 1.625rem 1.375rem;
  align-items: center;
  padding-block: 0.25rem var(--mantine-spacing-xs);
}

.night {
  width: 100%;
  min-width: 4.125rem;
  padding-inline: 0.1875rem;
  border-radius: var(--mantine-radius-md);
  outline-offset: -2px;
  font-size: inherit;
  text-align: center;
  user-select: none;
}

.night:disabled {
  cursor: default;
  filter: grayscale(1);
}

.night:enabled:hover,
.night[data-selected="true"] {
  background: var(--mantine-color-blue-0);
  box-shadow: inset 0 0 0 1px var(--mantine-color-blue-filled);
}

.status {
  border-radius: var(--mantine-radius-sm);
  font-weight: 600;
  line-height: 2.25rem;
}

.swatch {
  width: 1rem;
  height: 1rem;
  border: 1px solid;
  border-radius: var(--mantine-radius-xs);
}

:is(.status, .swatch)[data-status="available"] {
  background: var(--mantine-color-green-1);
  color: var(--mantine-color-green-filled);
  font-size: var(--mantine-font-size-md);
}

:is(.status, .swatch)[data-status="lastRoom"] {
  background: var(--mantine-color-yellow-1);
  color: var(--mantine-color-yellow-filled);
  font-size: var(--mantine-font-size-md);
}

:is(.status, .swatch)[data-status="soldOut"] {
  border: 0;
  background: var(--mantine-color-red-filled);
  color: var(--mantine-color-white);
}

:is(.status, .swatch)[data-status="closed"] {
  background: var(--closed-pattern);
  color: var(--mantine-color-gray-7);
}

.rate {
  padding-inline: 0.125rem;
}

.bookedCount {
  color: var(--mantine-color-dimmed);
}

.rate[data-dated="true"] {
  color: var(--mantine-color-violet-filled);
  font-weight: 600;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-top: 1px solid var(--mantine-color-gray-2);
  font-size: var(--mantine-font-size-xs);
}
