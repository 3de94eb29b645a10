html {
  /* Keeps a focused link clear of the pinned footer. */
  scroll-padding-bottom: 140px;
}

.viewer {
  --column-width: 860px;
  --gutter: max(12px, calc((100% - var(--column-width)) / 2));
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.viewer-header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px var(--gutter) 12px;
}

.viewer-header > div {
  min-width: 0;
}

.viewer-header img {
  margin-inline-start: 4px;
}

.viewer-header h1 {
  margin: 0;
  font-size: 1.0625rem;
}

.viewer-header p {
  margin: 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.4;
}

.viewer main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  padding: 0 var(--gutter) 20px;
}

.viewer .notice-card {
  margin: auto;
}

.viewer .notice-card h2 {
  margin: 16px 0 8px;
  font-size: 1.3125rem;
}

.sheet {
  position: relative;
  flex: 1;
  overflow: hidden;
  padding: 22px;
  border-radius: var(--radius-card);
  background: var(--surface);
}

.sheet.video {
  flex: none;
  padding: 0;
}

.sheet video {
  display: block;
  width: 100%;
  max-height: 75dvh;
}

.watermark {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.watermark text {
  fill: var(--text);
  fill-opacity: 0.16;
  font-size: 14px;
  font-weight: 600;
}

.video .watermark text {
  fill: white;
  fill-opacity: 0.5;
  stroke: black;
  stroke-opacity: 0.3;
  paint-order: stroke;
}

.page {
  display: grid;
  margin: 0;
}

/* The panel covers the browser's own mark for a broken image. */
.page img,
.page-error {
  grid-area: 1 / 1;
  min-width: 0;
}

.page-error {
  position: relative;
  padding: 48px 20px;
  border-radius: var(--radius-pill);
  background: var(--surface);
  color: var(--text-secondary);
  text-align: center;
}

.page-error .button {
  max-width: 12rem;
  margin: 0 auto;
}

.page img {
  display: block;
  width: 100%;
  height: auto;
  border-radius: var(--radius-pill);
  background: var(--surface);
}

.page figcaption {
  padding-top: 4px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  text-align: center;
}

.banner {
  margin: 0 0 10px;
  padding: 12px 14px;
  border-radius: var(--radius-control);
  background: var(--accent-soft);
  font-size: 0.9375rem;
}

.banner a {
  display: block;
  margin-bottom: -12px;
  padding-block: 10px 12px;
  font-weight: 600;
}

.viewer-footer {
  position: sticky;
  bottom: 0;
  padding: 10px var(--gutter) max(10px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.viewer-hint {
  margin: 0 0 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
}

.viewer-hint:empty {
  margin: 0;
}

.viewer-hint.error {
  color: var(--error);
}

.viewer-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  max-width: 480px;
  margin: 0 auto;
}

/* The buttons stack when large text does not fit side by side. */
.viewer-actions .button {
  flex: 1 1 8rem;
}

.viewer-actions [aria-disabled='true'] {
  background: var(--success-soft);
  color: var(--success);
  cursor: default;
}

.viewer-actions [aria-busy='true'] {
  opacity: 0.55;
  pointer-events: none;
}

dialog {
  width: min(420px, 100% - 24px);
  max-width: none;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
  color: inherit;
}

dialog::backdrop {
  background: rgb(7 16 27 / 60%);
}

dialog h2 {
  margin: 0 0 4px;
  outline: none;
  font-size: 1.3125rem;
}

dialog p {
  margin: 0 0 16px;
  color: var(--text-secondary);
}

dialog .viewer-actions .button {
  flex-basis: auto;
  width: auto;
}

@media screen {
  .viewer {
    container-type: inline-size;
  }

  /* With large text, a pinned footer would cover much of the document. */
  @container (width < 16rem) {
    .viewer-footer {
      position: static;
    }

    .viewer-header img {
      display: none;
    }
  }
}

@media screen and (width >= 720px) {
  .viewer-header {
    padding-block: 24px 16px;
  }

  .viewer-header h1 {
    font-size: 1.3125rem;
  }

  .sheet:not(.video) {
    padding: 48px 64px;
  }
}

@media print {
  body {
    background: none;
  }

  .viewer,
  .viewer main {
    display: block;
  }

  .viewer-footer,
  .page figcaption {
    display: none;
  }

  .sheet {
    overflow: visible;
  }

  /* A fixed element repeats on every printed page. */
  .watermark {
    position: fixed;
  }

  .page {
    break-inside: avoid;
  }
}
