import { router } from 'expo-router';

import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { routes } from '../../navigation/routes';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        action={{ label: 'Go to Home', onPress: () => router.replace(routes.home()) }}
        icon="link-variant-off"
        message="Check that you have the whole address."
        title="This link doesn’t lead anywhere"
      />
    </Screen>
  );
}
