import { formatDistanceToNow } from 'date-fns';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { goBack } from '../../navigation/routes';
import { useIsOnline } from '../../stores/connection';
import { createStyles, spacing } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { ListSkeleton } from '../ui/Skeleton';
import { ScreenScrollView } from './ScreenScrollView';

function getFailureState({ error, refresh, isRefreshing }, noAccessMessage, onBack) {
  if (error.status === 403) {
    return {
      icon: 'lock-outline',
      title: 'You can’t open this',
      message: noAccessMessage,
      action: { label: 'Go back', onPress: onBack },
    };
  }
  if (error.code === 'offline') {
    return {
      icon: 'cloud-off-outline',
      title: 'You’re offline',
      message: 'This isn’t saved on your phone. It will load when you’re back online.',
    };
  }
  return {
    icon: 'alert-circle-outline',
    title: 'Couldn’t load this',
    message: getErrorMessage(error),
    action: { label: 'Retry', onPress: refresh, isBusy: isRefreshing },
  };
}

/** Says why the data on screen can be out of date. */
export function StaleDataNotice({ resource }) {
  const styles = useStyles();
  if (!useIsOnline()) {
    return (
      <Notice icon="cloud-off-outline" style={styles.notice} tone="warning">
        You’re offline.
        {resource.savedAt ? ` Saved ${formatDistanceToNow(resource.savedAt)} ago.` : ''}
      </Notice>
    );
  }
  if (!resource.error || resource.error.code === 'offline') return null;
  const action = { label: 'Retry', onPress: resource.refresh, isBusy: resource.isRefreshing };
  return (
    <Notice action={action} icon="alert-circle-outline" style={styles.notice} tone="error">
      {getErrorMessage(resource.error)}
    </Notice>
  );
}

/**
 * Draws the loading, error, offline and no-access states of a `useResource` result, and calls
 * `children(data)` once there is data.
 */
export function ResourceView({
  resource,
  skeleton = <ListSkeleton />,
  noAccessMessage = 'It was deleted, or you no longer have access to it.',
  onBack = goBack,
  children,
}) {
  const styles = useStyles();
  if (resource.data !== undefined) {
    return (
      <View style={styles.container}>
        <StaleDataNotice resource={resource} />
        {children(resource.data)}
      </View>
    );
  }
  if (!resource.error) return skeleton;
  return (
    <ScreenScrollView>
      <EmptyState {...getFailureState(resource, noAccessMessage, onBack)} />
    </ScreenScrollView>
  );
}

const useStyles = createStyles(() => ({
  container: { flex: 1 },
  notice: { marginBottom: spacing.gap, marginHorizontal: spacing.gutter },
}));
