import { router } from 'expo-router';
import { useMemo } from 'react';

import { getFileTextResource } from '../../api/previews';
import { RichTextView } from '../../editor/RichTextView';
import { joinWrappedLines } from '../../editor/wrappedLines';
import { useAction } from '../../hooks/useAction';
import { routes } from '../../navigation/routes';
import { useResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';
import { FileViewer } from '../files/FileViewer';
import { ResourceView } from '../layout/ResourceView';
import { TextSkeleton } from '../ui/Skeleton';
import { exportVersion } from './exportVersion';

function FileText({ version: { file, documentType }, firstView, readerProps }) {
  const resource = useResource(getFileTextResource(file.ref));
  // A match or a quote can lie beyond the start, and after an error it would pass for the whole.
  const needsWholeText =
    readerProps.find.terms.some(Boolean) || readerProps.focusedCommentId || resource.error;
  const canShowStart =
    firstView?.fileRef === file.ref && (firstView.isTextComplete || !needsWholeText);
  const text = resource.data?.text ?? (canShowStart ? firstView.textStart : null);
  const plainText = useMemo(
    () => (text && documentType === 'pdf' ? joinWrappedLines(text) : text),
    [text, documentType],
  );
  if (text === null) return <ResourceView resource={resource} skeleton={<TextSkeleton />} />;
  return <RichTextView plainText={plainText} {...readerProps} />;
}

/** The rich text, the file, or with `isTextView` the file's extracted text, of `version`. */
export function DocumentContent({
  document,
  version,
  firstView,
  isTextView,
  find,
  initialPage,
  onScrolledChange,
  ...selectionProps
}) {
  const styles = useStyles();
  const [openFile] = useAction(() => exportVersion(document, version));
  const sharedProps = { onMatchCountChange: find.setMatchCount, onScrolledChange };
  const { terms, isFromSearch, activeIndex } = find;
  const readerProps = {
    find: { terms, isWordStartRequired: isFromSearch, activeIndex },
    quotes: version.number === document.currentVersion ? document.review.quotes : [],
    onQuotePress: (commentId) => router.push(routes.comments(document.id, { commentId })),
    style: styles.reader,
    ...sharedProps,
    ...selectionProps,
  };
  if (!version.file) return <RichTextView html={version.contentHtml} {...readerProps} />;

  const textView = <FileText firstView={firstView} readerProps={readerProps} version={version} />;
  if (isTextView) return textView;
  // In the search syntax, an unclosed quote is a phrase whose last word can be incomplete.
  const fileQuery = isFromSearch || !find.query ? find.query : `"${find.query}`;
  return (
    <FileViewer
      activeMatchIndex={activeIndex}
      file={version.file}
      initialPage={initialPage}
      initialPreview={version.preview}
      key={version.file.ref}
      onActiveMatchChange={find.setActiveIndex}
      onOpenFile={openFile}
      query={fileQuery}
      textView={textView}
      {...sharedProps}
    />
  );
}

const useStyles = createStyles(() => ({
  reader: { marginBottom: spacing.gap, marginHorizontal: spacing.gutter },
}));
