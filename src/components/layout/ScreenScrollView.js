import { RefreshControl } from 'react-native';

import { createStyles, spacing, useColors } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { useBottomClearance } from './Screen';

/** The props that every scrolling view of a screen shares. `resource` adds pull to refresh. */
export function useScrollProps(resource) {
  const colors = useColors();
  return {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: resource && (
      <RefreshControl
        colors={[colors.accent]}
        onRefresh={resource.refresh}
        progressBackgroundColor={colors.surface}
        refreshing={resource.isRefreshing}
        tintColor={colors.accent}
      />
    ),
  };
}

/** Scrolling content with the gutters, and a gap between its children. */
export function ScreenScrollView({ resource, contentContainerStyle, ...props }) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  return (
    <FormScrollView
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...useScrollProps(resource)}
      {...props}
    />
  );
}

const useStyles = createStyles(() => ({
  content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.gutter },
}));
