import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { CardList } from './CardList';
import { ResourceView, StaleDataNotice } from './ResourceView';

/**
 * A `CardList` whose `header` stays on screen while `resource` loads or fails, for a header that
 * holds the list's filters.
 */
export function ResourceList({ resource, empty, ...listProps }) {
  const styles = useStyles();
  const loadingState = (
    <View style={styles.loadingState}>
      <ResourceView resource={resource} />
    </View>
  );
  return (
    <>
      {resource.data ? <StaleDataNotice resource={resource} /> : null}
      <CardList empty={resource.data ? empty : loadingState} resource={resource} {...listProps} />
    </>
  );
}

const useStyles = createStyles(() => ({
  // `ResourceView` brings its own gutters.
  loadingState: { flexGrow: 1, marginHorizontal: -spacing.gutter },
}));
