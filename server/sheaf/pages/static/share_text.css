/* Rich text and plain text on the recipient's page. */
.sheet article {
  overflow-x: auto;
  line-height: 1.5625;
}

.sheet.text article {
  white-space: pre-wrap;
}

.sheet.text article,
article :is(p, li, h1, h2, h3, h4, h5, h6) {
  unicode-bidi: plaintext;
}

article :is(p, ul, ol, blockquote, pre, table) {
  margin: 0 0 0.625em;
}

article :is(h1, h2, h3, h4, h5, h6) {
  margin: 0.8em 0 0.35em;
  font-size: 1.0625em;
}

article h1 {
  font-size: 1.375em;
}

article > :first-child {
  margin-top: 0;
}

article :is(li, th, td, blockquote) > :last-child {
  margin-bottom: 0;
}

article :is(ul, ol) {
  padding-inline-start: 1.5em;
}

article li[data-checked] {
  list-style-type: '☐  ';
}

article li[data-checked='true'] {
  list-style-type: '☑  ';
}

article blockquote {
  padding-inline-start: 0.875em;
  border-inline-start: 3px solid var(--accent-border);
  color: var(--text-secondary);
}

article :is(th, pre, code) {
  background: var(--surface-inset);
}

article pre {
  padding: 0.75em;
  border-radius: var(--radius-pill);
  white-space: pre-wrap;
}

article hr {
  border: solid var(--border);
  border-width: 1px 0 0;
}

article table {
  min-width: 100%;
  border-collapse: collapse;
}

article :is(th, td) {
  padding: 6px 10px;
  border: 1px solid var(--border);
  text-align: start;
  vertical-align: top;
}
