// The page inside the WebView. docs/rich-text.md lists the messages that drive it.
import { Editor } from '@tiptap/core';
import { Placeholder, TrailingNode } from '@tiptap/extensions';

import { listenToApp, postToApp } from './bridge';
import { getToolbarState, runCommand } from './commands';
import { createPlainTextContent } from './documentText';
import { schemaExtensions } from './extensions';
import { highlightMatches, highlightQuotes, Highlights, scrollToQuote } from './highlights';
import { cleanPastedHtml } from './pastedHtml';
import { reportReaderEvents } from './readerEvents';

// Serializing a long document on every keystroke would delay typing.
const CHANGE_THROTTLE_MS = 100;
const CARET_MARGIN_PX = 48;

let editor = null;
let changeTimer = null;
let hasUnreportedChange = false;
// Identifies the `load` message whose content is being edited.
let loadId = null;

function reportChange() {
  if (!hasUnreportedChange) return;
  hasUnreportedChange = false;
  postToApp('change', { loadId, html: editor.getHTML() });
  clearTimeout(changeTimer);
  changeTimer = setTimeout(() => {
    changeTimer = null;
    reportChange();
  }, CHANGE_THROTTLE_MS);
}

/** The first change is reported at once, so that leaving right after it asks about the draft. */
function recordChange() {
  hasUnreportedChange = true;
  if (changeTimer === null) reportChange();
}

function getEditingOptions() {
  return {
    extensions: [
      ...schemaExtensions,
      TrailingNode,
      Placeholder.configure({ placeholder: 'Start writing' }),
    ],
    editorProps: {
      attributes: { role: 'textbox', 'aria-label': 'Document text', 'aria-multiline': 'true' },
      transformPastedHTML: cleanPastedHtml,
      scrollMargin: CARET_MARGIN_PX,
      scrollThreshold: CARET_MARGIN_PX,
    },
    onUpdate: ({ transaction }) => {
      // An update that only appends the trailing paragraph is not an edit.
      if (transaction.docChanged) recordChange();
    },
    onBlur: reportChange,
    onTransaction: (event) => postToApp('toolbarState', { state: getToolbarState(event.editor) }),
  };
}

function getReadingOptions() {
  return {
    editable: false,
    extensions: [...schemaExtensions, Highlights],
    editorProps: { attributes: { role: 'document', 'aria-label': 'Document text' } },
  };
}

function loadContent({ id, html, plainText, isEditable }) {
  loadId = id;
  const { scrollY } = window;
  clearTimeout(changeTimer);
  changeTimer = null;
  hasUnreportedChange = false;
  editor?.destroy();
  editor = new Editor({
    element: document.querySelector('main'),
    content: html ?? createPlainTextContent(plainText),
    parseOptions: { preserveWhitespace: true },
    ...(isEditable ? getEditingOptions() : getReadingOptions()),
  });
  // The first transaction appends the trailing paragraph, which must not be a step to undo.
  editor.view.dispatch(editor.state.tr.setMeta('addToHistory', false));
  window.scrollTo(0, scrollY);
  postToApp('loaded');
}

listenToApp({
  setAppearance: ({ cssVariables }) => {
    for (const [name, value] of Object.entries(cssVariables)) {
      document.documentElement.style.setProperty(name, value);
    }
  },
  load: loadContent,
  runCommand: ({ name, argument }) => runCommand(editor, name, argument),
  find: (query) => postToApp('matchCount', { count: highlightMatches(editor, query) }),
  setQuotes: ({ comments }) => highlightQuotes(editor, comments),
  scrollToQuote: ({ commentId }) => scrollToQuote(commentId),
  clearSelection: () => document.getSelection().removeAllRanges(),
  blur: () => editor.commands.blur(),
});

reportReaderEvents(() => editor);

// The viewport shrinks when the keyboard opens, which can leave the caret behind the toolbar.
window.addEventListener('resize', () => editor?.isFocused && editor.commands.scrollIntoView());

postToApp('ready');
