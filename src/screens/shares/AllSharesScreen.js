import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { getSharesResource } from '../../api/shares';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ShareList } from '../../components/shares/ShareList';
import { EmptyState } from '../../components/ui/EmptyState';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { routes } from '../../navigation/routes';
import { useMembership } from '../../stores/session';
import { useResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';

const SCOPES = [
  { value: 'mine', label: 'Mine' },
  { value: 'company', label: 'Whole company' },
];

const EMPTY_STATES = {
  mine: {
    title: 'No external shares yet',
    message: 'Choose Share externally on a document, and see here who opened and confirmed it.',
    action: { label: 'Browse documents', onPress: () => router.dismissTo(routes.documents()) },
  },
  company: {
    title: 'No active shares',
    message: 'No document can be opened from outside the company right now.',
  },
};

export function AllSharesScreen() {
  const styles = useStyles();
  const { isAdmin } = useMembership();
  const [scope, setScope] = useState('mine');
  const resource = useResource(getSharesResource(scope));

  return (
    <Screen header={<DetailHeader title="External shares" />}>
      {isAdmin ? (
        <View style={styles.scopes}>
          <SegmentedControl label="Shares" onChange={setScope} options={SCOPES} value={scope} />
        </View>
      ) : null}
      <ResourceView resource={resource}>
        {() => (
          <ShareList
            empty={<EmptyState icon="link-variant" {...EMPTY_STATES[scope]} />}
            resource={resource}
            showsDocument
          />
        )}
      </ResourceView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  scopes: { paddingBottom: spacing.gap, paddingHorizontal: spacing.gutter },
}));
