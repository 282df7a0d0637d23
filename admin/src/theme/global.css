@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url("@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf");
}

@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url("pretendard-std/dist/web/static/woff2/PretendardStd-Regular.woff2");
}

@font-face {
  font-family: Pretendard;
  font-weight: 600;
  font-display: swap;
  src: url("pretendard-std/dist/web/static/woff2/PretendardStd-SemiBold.woff2");
}

:root {
  --control-height: 2.75rem;
  --title-font: Poppins, sans-serif;
  --closed-pattern: repeating-linear-gradient(
    135deg,
    var(--mantine-color-gray-0) 0 4px,
    var(--mantine-color-gray-2) 4px 8px
  );
}

body {
  background: var(--mantine-color-gray-1);
  text-wrap: pretty;
}

h1 {
  font-family: var(--title-font);
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}

.lucide {
  flex-shrink: 0;
  stroke-width: 1.8;
}

/* Mantine's styles are in a cascade layer, so these rules on its static classes take precedence. */

.mantine-Button-root {
  --button-height-sm: var(--control-height);
  --button-height-md: 3.375rem;
}

/* A button with no variant and no colour is the main action, which is black. */
.mantine-Button-root:not([data-variant]) {
  --button-bg: var(--mantine-color-black);
  --button-hover: var(--mantine-color-gray-8);
}

.mantine-Input-wrapper {
  --input-height-sm: var(--control-height);
  --input-height-md: 3.25rem;
}

.mantine-Input-wrapper[data-multiline] {
  --input-padding-y-sm: 0.5625rem;
}

.mantine-Input-wrapper[data-variant="default"] {
  --input-bg: var(--mantine-color-gray-0);
  --input-color: var(--mantine-color-text);
  --input-placeholder-color: var(--mantine-color-placeholder);
}

/* Directly on the grey page, a grey field would look disabled. */
main .mantine-Input-wrapper[data-variant="default"]:not(.mantine-Card-root *) {
  --input-bg: var(--mantine-color-white);
}

.mantine-Input-input[data-variant="default"]:focus-within {
  background: var(--mantine-color-white);
  box-shadow: inset 0 0 0 1px var(--input-bd);
}

.mantine-Input-input {
  text-overflow: ellipsis;
}

/* A disabled field still has to be read, as when comparing two versions of a form. */
.mantine-Input-input:is(:disabled, :has(input:disabled)) {
  color: var(--mantine-color-gray-7);
  opacity: 1;
}

.mantine-RadioIndicator-indicator:not([data-checked]),
:is(.mantine-Radio-radio, .mantine-Checkbox-input):not(:checked, [data-error]) {
  border-color: var(--mantine-color-gray-5);
}

/* Safari on iOS zooms in on a field whose text is smaller than 16 px. */
@media (pointer: coarse) {
  .mantine-Input-input {
    font-size: max(1rem, var(--input-fz));
  }
}

.mantine-InputWrapper-label {
  margin-bottom: 0.375rem;
  font-size: var(--mantine-font-size-sm);
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: var(--mantine-font-size-xs);
  line-height: 1.5;
}

/* Uppercasing would break the Turkish İ. */
.mantine-Badge-root {
  flex-shrink: 0;
  min-width: max-content;
  letter-spacing: 0;
  text-transform: none;
}

.mantine-Pill-root {
  background: var(--mantine-color-blue-light);
  color: var(--mantine-color-blue-light-color);
  font-weight: 600;
}

.mantine-SegmentedControl-root {
  background: var(--mantine-color-gray-2);
}

.mantine-SegmentedControl-label {
  padding: 0.45rem 0.875rem;
}

.mantine-SegmentedControl-label[data-active],
.mantine-Tabs-tab[data-active],
[data-combobox-option][data-checked]:not([data-combobox-selected]) {
  color: var(--mantine-color-blue-filled);
}

.mantine-Tabs-tab {
  min-height: var(--control-height);
  font-weight: 600;
}

/* A phone has no room for a date picker's presets beside its calendar. */
@media (width < 36em) {
  .mantine-DatePickerInput-datePickerRoot {
    flex-direction: column;
    width: min-content;
  }

  .mantine-DatePickerInput-presetsList {
    flex-flow: row wrap;
    margin: 0 0 var(--mantine-spacing-xs);
    padding: 0;
    border: 0;
  }
}

.mantine-DatePickerInput-presetButton,
.mantine-Menu-item {
  min-height: var(--control-height);
}

.mantine-RadioCard-card[data-checked] {
  border-color: var(--mantine-color-blue-filled);
  background: var(--mantine-color-blue-0);
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: var(--mantine-font-size-lg);
  font-weight: 600;
  line-height: 1.45;
  overflow-wrap: anywhere;
}

.mantine-Modal-header {
  padding-block: var(--mantine-spacing-md) var(--mantine-spacing-xs);
}

.mantine-Modal-close,
.mantine-Drawer-close {
  min-width: var(--control-height);
  min-height: var(--control-height);
}

.mantine-Notification-root {
  background: var(--mantine-color-gray-8);
}

.mantine-Notification-description,
.mantine-Notification-closeButton:not(:hover) {
  color: var(--mantine-color-white);
}

.mantine-Table-th {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
}

@media print {
  body {
    background: none;
  }
}

/* A table or a state is a card on the page, and plain content inside another surface. */
:is(.mantine-Card-root, .mantine-Modal-body, .mantine-Drawer-body) .mantine-Card-root {
  box-shadow: none;
}

.mantine-ActionIcon-root[data-variant="subtle"]:disabled {
  background: none;
  opacity: 0.35;
}

.mantine-Chip-root {
  --chip-size-sm: 2.25rem;
  --chip-padding-sm: 1rem;
}

.mantine-Switch-input:not(:checked, :disabled) + .mantine-Switch-track {
  background: var(--mantine-color-gray-5);
}
