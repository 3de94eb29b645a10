/* Additions to content.css for the interactive page. */
html {
  background: var(--surface);
  color-scheme: var(--color-scheme);
  -webkit-tap-highlight-color: transparent;
}

::selection {
  background: var(--accent-border);
  color: var(--text);
}

.tiptap {
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px 18px 32px;
  outline: none;
  caret-color: var(--accent);
}

.tiptap > :first-child {
  margin-top: 0;
}

.is-editor-empty:first-child::before {
  float: inline-start;
  height: 0;
  color: var(--text-secondary);
  content: attr(data-placeholder);
  pointer-events: none;
}

.tableWrapper {
  overflow-x: auto;
}

.selectedCell {
  background: var(--accent-soft);
}

.ProseMirror .ProseMirror-gapcursor::after {
  border-color: var(--accent);
}

[data-type='taskList'] > li {
  display: flex;
}

/* The label extends beyond the box, to give a thumb a larger target. */
[data-type='taskList'] > li > label {
  flex: none;
  margin-inline-start: -14px;
  padding: 0 10px 8px 14px;
  user-select: none;
}

[data-type='taskList'] > li > div {
  flex: 1;
  min-width: 0;
}

[data-type='taskList'] input {
  width: 1.25em;
  height: 1.25em;
  margin: 0;
  accent-color: var(--primary);
  font-size: inherit;
  vertical-align: middle;
}

.tiptap[contenteditable='false'] label {
  pointer-events: none;
}

[data-checked='true'] > div > p {
  color: var(--text-secondary);
}

.quote {
  border-bottom: 2px solid var(--warning);
  background: var(--warning-soft);
  cursor: pointer;
}

.match {
  border-radius: var(--mark-radius);
  background: var(--highlight);
  color: var(--text);
}

.active-match {
  outline: 2px solid var(--accent);
}
