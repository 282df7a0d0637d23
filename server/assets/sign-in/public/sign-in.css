@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url("fonts/Poppins-SemiBold.ttf");
}
@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url("fonts/PretendardStd-Regular.woff2");
}
@font-face {
  font-family: Pretendard;
  font-weight: 600;
  font-display: swap;
  src: url("fonts/PretendardStd-SemiBold.woff2");
}

:root {
  --page: #f1f2f4;
  --surface: #ffffff;
  --field: #f4f5f7;
  --border: #d9dce1;
  --text: #111418;
  --secondary-text: #5b626c;
  --accent: #0066d6;
  --success: #14763f;
  --danger: #c62828;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--surface);
  color: var(--text);
  font:
    1rem/1.5 Pretendard,
    sans-serif;
  overflow-wrap: anywhere;
}

::selection {
  background: #cce0f7;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

/* Low enough to leave the field and its button above the keyboard. */
.illustration {
  display: block;
  width: 100%;
  height: clamp(112px, 60vh - 260px, 240px);
  object-fit: cover;
  object-position: center 40%;
}

.sheet {
  position: relative;
  margin-top: -24px;
  padding: 24px 16px;
  border-radius: 24px 24px 0 0;
  background: var(--surface);
}

.wordmark {
  color: var(--accent);
  font:
    600 1.125rem/1.45 Poppins,
    sans-serif;
}

h1 {
  margin: 2px 0 4px;
  font:
    600 1.5rem/1.33 Poppins,
    sans-serif;
  letter-spacing: -0.02em;
}

.introduction {
  color: var(--secondary-text);
}

#recipient {
  display: block;
  color: var(--text);
  font-weight: 600;
}

label {
  display: block;
  margin: 16px 0 8px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--field);
  color: inherit;
  font: inherit;
}

input::placeholder {
  color: var(--secondary-text);
}

input:focus {
  background: var(--surface);
  outline-offset: -2px;
}

input[aria-invalid="true"] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

#code {
  font-size: 1.75rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 12px;
  text-indent: 12px;
  text-align: center;
}

.error,
.confirmation {
  font-size: 0.875rem;
}

.error:not(:empty) {
  margin-top: 8px;
  color: var(--danger);
}

.confirmation:not(:empty) {
  margin-top: 8px;
  color: var(--success);
}

.primary,
.secondary {
  border: 0;
  border-radius: 12px;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.primary:active,
.secondary:enabled:active,
.secondary[aria-busy="true"] {
  opacity: 0.7;
}

.primary {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  width: 100%;
  min-height: 54px;
  margin-top: 16px;
  padding: 8px 16px;
  background: var(--text);
  color: var(--surface);
  text-decoration: none;
}

.primary[aria-busy="true"]::before {
  content: "";
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

.secondary-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin-top: 8px;
}

.secondary {
  min-height: 44px;
  padding: 0 4px;
  background: none;
  color: var(--accent);
  font-size: 0.875rem;
}

.secondary:disabled {
  color: var(--secondary-text);
  font-variant-numeric: tabular-nums;
  cursor: default;
}

.hint {
  margin-top: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--field);
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .primary[aria-busy="true"]::before {
    animation: spin 0.8s linear infinite;
  }
}

@media (min-width: 600px) {
  body {
    display: grid;
    place-items: center;
    min-height: 100vh;
    padding: 24px;
    background: var(--page);
  }

  main {
    width: 440px;
    overflow: hidden;
    border-radius: 24px;
    box-shadow: 0 2px 8px #5b626c1a;
  }

  .sheet {
    padding: 24px 32px 32px;
  }
}
