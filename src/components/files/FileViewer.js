import { useEffect, useEffectEvent } from 'react';

import { getPreviewResource } from '../../api/previews';
import { useResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';
import { ResourceView } from '../layout/ResourceView';
import { Notice } from '../ui/Notice';
import { TextSkeleton } from '../ui/Skeleton';
import { NoPreview } from './NoPreview';
import { PagedFile } from './PagedFile';
import { VideoViewer } from './VideoViewer';

/**
 * Shows a file as page images, text or video, or says why it has no preview. `textView` is the
 * element that shows the file's text, with its own find. For page images, `query` is marked,
 * `activeMatchIndex` is scrolled to, and `initialPage` is where the viewer opens.
 * `initialPreview` is shown until the preview has been fetched.
 */
export function FileViewer({ initialPreview, onOpenFile, ...props }) {
  const styles = useStyles();
  const { file, query, textView, onMatchCountChange } = props;
  const resource = useResource(getPreviewResource(file.ref));
  const preview = resource.data ?? initialPreview;
  const showsText = preview?.kind === 'text' || (preview?.kind === 'none' && preview.hasText);
  const hasNothingToFind = Boolean(preview) && preview.kind !== 'pages' && !showsText;

  const reportNoMatches = useEffectEvent(() => onMatchCountChange(0));
  useEffect(() => {
    if (hasNothingToFind) reportNoMatches();
  }, [hasNothingToFind, query]);

  if (!preview) return <ResourceView resource={resource} skeleton={<TextSkeleton />} />;
  if (preview.kind === 'video') return <VideoViewer file={file} onOpenFile={onOpenFile} />;
  if (hasNothingToFind) {
    const { reason, message } = preview;
    return <NoPreview file={file} message={message} onOpenFile={onOpenFile} reason={reason} />;
  }
  return (
    <>
      {preview.message ? (
        <Notice icon="information-outline" style={styles.notice} tone="neutral">
          {preview.message}
        </Notice>
      ) : null}
      {showsText ? textView : <PagedFile preview={preview} {...props} />}
    </>
  );
}

const useStyles = createStyles(() => ({
  notice: { marginBottom: spacing.gap, marginHorizontal: spacing.gutter },
}));
