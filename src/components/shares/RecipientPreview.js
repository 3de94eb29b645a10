import { useState } from 'react';
import { View } from 'react-native';

import { adapters } from '../../adapters/registry';
import { getErrorMessage } from '../../api/errors';
import { getSharePreviewResource } from '../../api/shares';
import { useIsOnline } from '../../stores/connection';
import { useResource } from '../../stores/useResource';
import { createStyles } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { Spinner } from '../ui/Spinner';

// Leaves the page a third of its address's lifetime in which to load its images.
const MAX_URL_AGE_MS = 20 * 60 * 1000;

/** The first usable `url` of `resource`. Each refetch has a new one, which would reload the page. */
function usePreviewUrl({ data, savedAt }) {
  const [mountedAt] = useState(Date.now);
  const [url, setUrl] = useState(null);
  if (!url && data && mountedAt - savedAt < MAX_URL_AGE_MS) setUrl(data.url);
  return url;
}

function PreviewAttempt({ resource, onRetry }) {
  const styles = useStyles();
  const url = usePreviewUrl(resource);
  const [pageError, setPageError] = useState(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const error = pageError ?? (url || resource.isFetching ? null : resource.error);

  if (error) {
    return (
      <EmptyState
        action={{ label: 'Retry', onPress: onRetry }}
        icon="eye-off-outline"
        message={getErrorMessage(error)}
        title="Couldn’t load the preview"
      />
    );
  }
  return (
    <>
      {url ? (
        <adapters.WebView
          allowsInlineMediaPlayback
          aria-label="Recipient’s page"
          nestedScrollEnabled
          onError={(event) => setPageError(event.nativeEvent)}
          onLoadEnd={() => setIsLoaded(true)}
          // Keeps a link in the document from replacing the preview.
          onShouldStartLoadWithRequest={(request) => request.url === url}
          source={{ uri: url }}
          style={styles.page}
        />
      ) : null}
      {isLoaded ? null : <Spinner style={styles.spinner} />}
    </>
  );
}

/** The recipient's page, loaded without using an opener or logging an event. */
export function RecipientPreview({ shareId, style }) {
  const [attemptCount, setAttemptCount] = useState(1);
  const isOnline = useIsOnline();
  const resource = useResource(getSharePreviewResource(shareId));

  function retryLoading() {
    resource.refresh();
    setAttemptCount(attemptCount + 1);
  }

  return (
    <View style={style}>
      <PreviewAttempt
        key={`${attemptCount} ${isOnline}`}
        onRetry={retryLoading}
        resource={resource}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { backgroundColor: colors.background },
  spinner: { inset: 0, position: 'absolute' },
}));
