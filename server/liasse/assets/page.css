@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 800;
  font-display: swap;
  src: url('fonts/PlusJakartaSans-ExtraBold.ttf');
}

* {
  box-sizing: border-box;
}

body {
  max-width: 34rem;
  margin: 0 auto;
  padding: clamp(24px, 6vw, 72px) 16px 32px;
  background: var(--color-background);
  color: var(--color-text);
  font:
    400 1rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

/* The cap keeps long words whole when a narrow browser enlarges its text. */
h1,
.brand {
  font:
    800 min(1.5rem, 9.5vw) / 1.25 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  letter-spacing: -0.02em;
}

h1 {
  margin: 0 0 8px;
}

p {
  margin: 0;
  color: var(--color-text-muted);
}

footer {
  margin-top: 20px;
  text-align: center;
  text-wrap: balance;
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
}

.card {
  --card-padding: clamp(16px, 6vw, 32px);
  padding: var(--card-padding);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.caption {
  color: var(--color-text-muted);
  font-size: 0.8125rem;
}

.icon-tile {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 20px;
  border-radius: var(--radius-card);
  background: var(--color-primary-container);
  color: var(--color-primary);
}

.icon-tile.success {
  background: var(--color-success-container);
  color: var(--color-success);
}

.icon-tile.warning {
  background: var(--color-warning-container);
  color: var(--color-warning);
}

svg {
  width: 28px;
  height: 28px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

label {
  display: block;
  margin: 24px 0 8px;
  font-size: 0.9375rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 48px;
  margin-bottom: 8px;
  padding: 0 12px;
  border: 1px solid var(--color-field-border);
  border-radius: var(--radius-field);
  background: var(--color-surface);
  color: inherit;
  font: inherit;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}

.error {
  color: var(--color-error);
}

.button {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  margin-top: 24px;
  padding: 8px 16px;
  border: 0;
  border-radius: var(--radius-button);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.85;
}
