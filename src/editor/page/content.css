/* Rich text in the editor, the reader and an exported PDF. The app supplies the variables. */
@font-face {
  font-family: Manrope;
  font-weight: 800;
  src: url('@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf');
}

body {
  margin: 0;
  color: var(--text);
  font-family: -apple-system, Roboto, system-ui, sans-serif;
  font-size: var(--font-size);
  line-height: var(--line-height);
  overflow-wrap: break-word;
  text-size-adjust: none;
}

:is(p, h1, h2, h3, h4, h5, h6) {
  /* Each block takes the direction of its own text. */
  unicode-bidi: plaintext;
}

:is(p, ul, ol, blockquote, pre) {
  margin: 0 0 0.625em;
}

:is(h1, h2, h3, h4, h5, h6) {
  margin: 0.8em 0 0.35em;
  font-family: Manrope, system-ui, sans-serif;
  font-size: 1em;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.33;
  break-after: avoid;
}

h1 {
  font-size: 1.5em;
}

h2 {
  font-size: 1.2em;
}

h3 {
  font-size: 1.0625em;
}

:is(ul, ol) {
  padding-inline-start: 1.5em;
}

li > :is(p, ul, ol),
li > div > :is(p, ul, ol) {
  margin-bottom: 0.125em;
}

ul[data-type='taskList'] {
  padding-inline-start: 0;
  list-style: none;
}

a {
  color: var(--accent);
}

blockquote {
  padding-inline-start: 0.875em;
  border-inline-start: 3px solid var(--accent-border);
  color: var(--text-secondary);
}

:is(code, pre) {
  border-radius: var(--radius);
  background: var(--surface-inset);
  font-family: ui-monospace, monospace;
}

code {
  font-size: 0.875em;
}

pre {
  padding: 0.625em 0.75em;
  white-space: pre-wrap;
}

hr {
  margin: 1em 0;
  border: 0;
  border-top: 1px solid var(--border);
}

table {
  width: 100%;
  margin: 0.25em 0 0.75em;
  border-collapse: collapse;
  font-size: 0.9375em;
}

:is(th, td) {
  padding: 0.375em 0.625em;
  border: 1px solid var(--border);
  text-align: start;
  vertical-align: top;
}

th {
  background: var(--surface-inset);
  font-weight: 600;
}

:is(th, td, blockquote) > :last-child {
  margin-bottom: 0;
}
