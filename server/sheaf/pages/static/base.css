/* The colors and radii mirror the app's src/theme. */
:root {
  --background: #eef3fa;
  --surface: #ffffff;
  --surface-inset: #e7eef8;
  --text: #102640;
  --text-secondary: #506582;
  --primary: #095ec2;
  --on-primary: #ffffff;
  --accent: #095ec2;
  --accent-soft: #e1efff;
  --accent-border: #98c2f5;
  --border: #dce6f2;
  --error: #c50f1f;
  --error-soft: #fbe9ea;
  --warning: #8a4b0f;
  --warning-soft: #fdf0dc;
  --success: #0e700e;
  --success-soft: #e2f4e2;
  --radius-pill: 8px;
  --radius-control: 14px;
  --radius-card: 20px;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #07101b;
    --surface: #111e2e;
    --surface-inset: #192b3f;
    --text: #f1f6fc;
    --text-secondary: #aabfd5;
    --primary: #1866ce;
    --accent: #80bcff;
    --accent-soft: #19395e;
    --accent-border: #375f88;
    --border: #293c50;
    --error: #ff99a4;
    --error-soft: #402433;
    --warning: #ffb900;
    --warning-soft: #3d3023;
    --success: #6ccb5f;
    --success-soft: #17351f;
  }
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 -apple-system,
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

:is(h1, h2, h3, h4, h5, h6) {
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.3;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 0;
  border-radius: var(--radius-control);
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.25;
  text-decoration: none;
  cursor: pointer;
  transition: filter 135ms ease-out;
}

.button.secondary {
  background: var(--accent-soft);
  color: var(--accent);
}

.button:active {
  filter: brightness(0.9);
}

.button:disabled {
  opacity: 0.55;
  cursor: default;
}

.field {
  display: block;
  margin-bottom: 12px;
  font-size: 0.8125rem;
  font-weight: 600;
  text-align: start;
}

.field input {
  width: 100%;
  min-height: 48px;
  margin-top: 4px;
  padding: 0 14px;
  border: 1px solid var(--accent-border);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  font-weight: 400;
}

.notice {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 100dvh;
  padding: 24px 12px;
}

.notice-card {
  width: 100%;
  max-width: 440px;
  padding: 32px 20px 24px;
  border-radius: var(--radius-card);
  background: var(--surface);
  text-align: center;
}

.notice-card h1 {
  margin: 16px 0 8px;
  font-size: 1.5rem;
  text-wrap: balance;
}

.notice-card p {
  margin: 0 0 16px;
  color: var(--text-secondary);
}

.notice-card > :last-child {
  margin-bottom: 0;
}

.notice-mark,
.notice-symbol {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin: 0 auto;
}

.notice-symbol {
  border-radius: 50%;
  background: var(--accent-soft);
  color: var(--accent);
  font-size: 24px;
}

.notice-symbol.warning {
  background: var(--warning-soft);
  color: var(--warning);
}

.notice-facts {
  display: grid;
  gap: 10px;
  margin: 0 0 16px;
  padding: 14px;
  border-radius: var(--radius-control);
  background: var(--surface-inset);
  color: var(--text-secondary);
  font-size: 0.875rem;
  list-style: none;
  text-align: start;
}

.notice-facts li {
  display: flex;
  gap: 10px;
}

.notice-facts .icon {
  margin-top: 2px;
}

.notice-brand {
  margin: 16px 0 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 800;
}
