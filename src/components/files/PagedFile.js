import { useEffect, useEffectEvent, useRef } from 'react';

import { getMatchesResource } from '../../api/previews';
import { useResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';
import { Notice } from '../ui/Notice';
import { PageViewer } from './PageViewer';

const NO_MATCHES = [];

/** Why the matches can be shown only in the file's text, or null if the pages can show them. */
function getTextViewReason({ data, error }) {
  if (!data) return error ? 'Showing the text, because Sheaf can’t search the pages now.' : null;
  const isOffPage = data.pageMatches.length === 0 && data.textMatches.length > 0;
  return isOffPage ? 'Showing the text, because the match isn’t on a page.' : null;
}

/** A file with page images, and find in them. The props are those of `FileViewer`. */
export function PagedFile({ file, preview, query, initialPage, textView, ...find }) {
  const styles = useStyles();
  const isFinding = Boolean(query) && preview.hasText;
  const resource = useResource(isFinding ? getMatchesResource(file.ref, query) : null);
  const textViewReason = getTextViewReason(resource);
  const matches = resource.data?.pageMatches ?? NO_MATCHES;
  const isSearching = isFinding && !resource.data;
  const hasStartedRef = useRef(false);

  const reportMatches = useEffectEvent(() => {
    find.onMatchCountChange(isSearching ? null : matches.length);
    if (hasStartedRef.current || !resource.data) return;
    // Only the query of a search hit starts at the hit's page.
    hasStartedRef.current = true;
    const index = matches.findIndex((match) => match.page >= initialPage);
    if (index > 0) find.onActiveMatchChange(index);
  });
  useEffect(() => {
    if (!textViewReason) reportMatches();
  }, [textViewReason, isSearching, matches.length, query]);

  if (textViewReason) {
    return (
      <>
        <Notice icon="format-text" style={styles.notice} tone="neutral">
          {textViewReason}
        </Notice>
        {textView}
      </>
    );
  }
  return (
    <PageViewer
      activeMatch={matches[find.activeMatchIndex]}
      fileRef={file.ref}
      initialPage={initialPage}
      matches={matches}
      onScrolledChange={find.onScrolledChange}
      pages={preview.pages}
    />
  );
}

const useStyles = createStyles(() => ({
  notice: { marginBottom: spacing.gap, marginHorizontal: spacing.gutter },
}));
