import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { adapters } from '../../adapters/registry';
import { getErrorMessage } from '../../api/errors';
import { fetchSharePreview } from '../../api/shares';
import { useIsOnline } from '../../stores/connection';
import { createStyles } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { Spinner } from '../ui/Spinner';

function PreviewAttempt({ shareId, onRetry }) {
  const styles = useStyles();
  const [url, setUrl] = useState(null);
  const [error, setError] = useState(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    fetchSharePreview(shareId).then((preview) => setUrl(preview.url), setError);
  }, [shareId]);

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
          onError={(event) => setError(event.nativeEvent)}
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
  return (
    <View style={style}>
      <PreviewAttempt
        key={`${attemptCount} ${isOnline}`}
        onRetry={() => setAttemptCount(attemptCount + 1)}
        shareId={shareId}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { backgroundColor: colors.background },
  spinner: { inset: 0, position: 'absolute' },
}));
