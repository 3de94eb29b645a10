import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { adapters } from '../adapters/registry';
import { showSnackbar } from '../stores/snackbar';
import { createStyles, radii, useThemeName } from '../theme';
import { getCssVariables } from './appearance';
import { EDITOR_PAGE_HTML } from './generated/editorPage';
import { isAllowedLink } from './links';

const PAGE_SOURCE = { html: EDITOR_PAGE_HTML };
// With any other list, the WebView would itself hand the other origins to the system browser.
const ALL_ORIGINS = ['*'];

function openLink(href) {
  if (!isAllowedLink(href)) return;
  Linking.openURL(href).catch(() => showSnackbar('No app on this phone can open that link.'));
}

/**
 * Shows `html` or `plainText` in the Tiptap page, and loads it again when it or `contentKey`
 * changes. `find` is `{ terms, isWordStartRequired, activeIndex }`. `ref` has `runCommand`,
 * `clearSelection` and `blur`.
 */
export function RichTextView({
  ref,
  html,
  plainText,
  contentKey,
  isEditable = false,
  find,
  quotes,
  focusedCommentId,
  style,
  ...handlers
}) {
  const styles = useStyles();
  const themeName = useThemeName();
  const { fontScale } = useWindowDimensions();
  const webViewRef = useRef(null);
  // The latest `load` message, and the edits made since, which outlive a restart of the page.
  const contentRef = useRef({ id: 0 });
  const [restartCount, setRestartCount] = useState(0);
  const [readyCount, setReadyCount] = useState(0);
  const [loadedCount, setLoadedCount] = useState(0);

  const postToPage = (type, payload) =>
    webViewRef.current?.postMessage(JSON.stringify({ type, ...payload }));

  useImperativeHandle(ref, () => ({
    runCommand(name, argument) {
      // On Android, only a focused WebView can open the keyboard.
      webViewRef.current.requestFocus();
      postToPage('runCommand', { name, argument });
    },
    clearSelection: () => postToPage('clearSelection'),
    blur: () => postToPage('blur'),
  }));

  const postFromEffect = useEffectEvent(postToPage);
  useEffect(() => {
    if (readyCount === 0) return;
    postFromEffect('setAppearance', { cssVariables: getCssVariables(themeName, fontScale) });
  }, [readyCount, themeName, fontScale]);

  useEffect(() => {
    contentRef.current = { id: contentRef.current.id + 1, html, plainText, isEditable };
  }, [html, plainText, contentKey, isEditable]);

  useEffect(() => {
    if (readyCount > 0) postFromEffect('load', contentRef.current);
  }, [readyCount, html, plainText, contentKey, isEditable]);

  // Compared as JSON, so that a refetch with equal data does not scroll or redraw the page.
  const quotesJson = JSON.stringify(quotes);
  useEffect(() => {
    if (loadedCount === 0 || !quotesJson) return;
    postFromEffect('setQuotes', { comments: JSON.parse(quotesJson) });
  }, [loadedCount, quotesJson]);

  useEffect(() => {
    if (loadedCount === 0 || !focusedCommentId) return;
    postFromEffect('scrollToQuote', { commentId: focusedCommentId });
  }, [loadedCount, focusedCommentId]);

  const findJson = JSON.stringify(find);
  useEffect(() => {
    if (loadedCount > 0 && findJson) postFromEffect('find', JSON.parse(findJson));
  }, [loadedCount, findJson]);

  const messageHandlers = {
    ready: () => setReadyCount((count) => count + 1),
    loaded: () => setLoadedCount((count) => count + 1),
    change(message) {
      // An edit of content that has since been replaced would be saved on the wrong base version.
      if (message.loadId !== contentRef.current.id) return;
      contentRef.current.html = message.html;
      handlers.onChange?.(message.html);
    },
    toolbarState: ({ state }) => handlers.onToolbarStateChange?.(state),
    matchCount: ({ count }) => handlers.onMatchCountChange?.(count),
    selection: ({ anchor }) => handlers.onSelectionChange?.(anchor),
    scroll: ({ isScrolled }) => handlers.onScrolledChange?.(isScrolled),
    quotePress: ({ commentId }) => handlers.onQuotePress?.(commentId),
    linkPress: ({ href }) => openLink(href),
  };

  function handleMessage(event) {
    const message = JSON.parse(event.nativeEvent.data);
    messageHandlers[message.type](message);
  }

  function restartPage() {
    setReadyCount(0);
    setLoadedCount(0);
    setRestartCount((count) => count + 1);
  }

  return (
    <View style={[styles.card, style]}>
      <adapters.WebView
        aria-label={isEditable ? 'Editor' : 'Reader'}
        automaticallyAdjustContentInsets={false}
        hideKeyboardAccessoryView
        key={restartCount}
        keyboardDisplayRequiresUserAction={false}
        onContentProcessDidTerminate={restartPage}
        onMessage={handleMessage}
        onRenderProcessGone={restartPage}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        originWhitelist={ALL_ORIGINS}
        ref={webViewRef}
        source={PAGE_SOURCE}
        style={[styles.webView, loadedCount === 0 && styles.hidden]}
        // The page applies the font scale itself, which Android would otherwise apply again.
        textZoom={100}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, flex: 1, overflow: 'hidden' },
  webView: { backgroundColor: colors.surface },
  hidden: { opacity: 0 },
}));
