.frame {
  position: relative;
  overflow: hidden;
  border: 1px solid var(--mantine-color-gray-2);
  border-radius: var(--mantine-radius-md);
  background: #f6f1e7;
}

.canvas {
  display: block;
  width: 100%;
  height: 100%;
  cursor: grab;
  stroke-linecap: round;
  stroke-linejoin: round;
  user-select: none;
}

.canvas[data-clickable] {
  cursor: crosshair;
}

.controls {
  position: absolute;
  top: var(--mantine-spacing-sm);
  right: var(--mantine-spacing-sm);
}

.hint {
  position: absolute;
  bottom: 0;
  margin: var(--mantine-spacing-sm);
  padding: 0.25rem var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-lg);
  background: var(--mantine-color-white);
  box-shadow: var(--mantine-shadow-sm);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  pointer-events: none;
}

.label {
  fill: var(--mantine-color-gray-7);
  font-size: 11px;
  font-weight: 600;
  paint-order: stroke;
  stroke: var(--mantine-color-white);
  stroke-width: 3px;
  text-anchor: middle;
}
