import { useEffect } from 'react';
import { View } from 'react-native';

import { adapters } from '../../adapters/registry';
import { EmptyState } from '../../components/ui/EmptyState';
import { createStyles } from '../../theme';

/** The root error boundary. It renders without the root layout's providers. */
export function CrashScreen({ error, retry }) {
  const styles = useStyles();
  useEffect(() => adapters.crashReporter.reportCrash(error), [error]);
  return (
    <View style={styles.screen}>
      <EmptyState
        action={{ label: 'Try again', onPress: retry }}
        icon="alert-circle-outline"
        message="Your documents and drafts are safe."
        title="Something went wrong"
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
}));
