import { createAnchor } from '../textRanges';
import { postToApp } from './bridge';
import { getDocumentText, getTextOffset } from './documentText';

const SELECTION_DEBOUNCE_MS = 120;
const SCROLLED_THRESHOLD_PX = 48;
// The app hides its heading on scroll, which enlarges the viewport. A document that would then fit
// would scroll back to the top and show the heading again, in a loop.
const MIN_SCROLL_RANGE_PX = 400;

function getSelectionAnchor(editor) {
  const selection = document.getSelection();
  if (selection.isCollapsed) return null;
  const { doc } = editor.state;
  const { dom } = editor.view;
  const range = selection.getRangeAt(0);
  // "Select all" puts both ends outside the editor's element.
  const getOffset = (node, offset, outsidePosition) =>
    getTextOffset(doc, dom.contains(node) ? editor.view.posAtDOM(node, offset) : outsidePosition);
  const anchor = createAnchor(
    getDocumentText(doc).text,
    getOffset(range.startContainer, range.startOffset, 0),
    getOffset(range.endContainer, range.endOffset, doc.content.size),
  );
  return anchor.anchorText ? anchor : null;
}

/** Reports taps, selections and scrolling to the app while `getEditor()` is read-only. */
export function reportReaderEvents(getEditor) {
  const isReading = () => getEditor()?.isEditable === false;

  document.addEventListener('click', (event) => {
    const link = event.target.closest('a');
    if (link) event.preventDefault();
    if (!isReading() || !document.getSelection().isCollapsed) return;
    const quote = event.target.closest('[data-comment-id]');
    if (link) postToApp('linkPress', { href: link.getAttribute('href') });
    else if (quote) postToApp('quotePress', { commentId: quote.dataset.commentId });
  });

  let selectionTimer;
  document.addEventListener('selectionchange', () => {
    if (!isReading()) return;
    clearTimeout(selectionTimer);
    selectionTimer = setTimeout(
      () => postToApp('selection', { anchor: getSelectionAnchor(getEditor()) }),
      SELECTION_DEBOUNCE_MS,
    );
  });

  let isScrolled = false;
  window.addEventListener('scroll', () => {
    const scrollRange = document.documentElement.scrollHeight - window.innerHeight;
    const hasChanged = isScrolled
      ? window.scrollY <= 0
      : window.scrollY > SCROLLED_THRESHOLD_PX && scrollRange > MIN_SCROLL_RANGE_PX;
    if (!hasChanged || !isReading()) return;
    isScrolled = !isScrolled;
    postToApp('scroll', { isScrolled });
  });
}
