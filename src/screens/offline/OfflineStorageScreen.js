import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { CardList } from '../../components/layout/CardList';
import { DetailHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { confirmAction } from '../../components/overlays/ConfirmDialog';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { ListSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { formatBytes, formatCount } from '../../formatting/text';
import { showError, useAction } from '../../hooks/useAction';
import { MAX_CACHE_BYTES, measureCache, trimCache } from '../../offline/cacheSize';
import { pinDocument, selectPins, unpinDocuments, usePins } from '../../offline/pins';
import { useMembership } from '../../stores/session';
import { showSnackbar } from '../../stores/snackbar';
import { PinnedRow } from './PinnedRow';

const CAP_TEXT = `${MAX_CACHE_BYTES / 1024 ** 2} MB`;

function UsageCard({ usage, onCleared }) {
  const { memberId } = useMembership();
  const [clearCache, isClearing] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Clear saved copies?',
      message:
        'Documents and folders you’ve viewed won’t open offline until you view them again. Documents you keep offline, drafts and unsent comments stay.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await trimCache(memberId, 0);
    await onCleared();
    showSnackbar('Saved copies cleared');
  });
  return (
    <Card>
      <Text variant="subheading">{formatCount(usage.documentCount, 'document')} on this phone</Text>
      <ProgressBar
        fraction={usage.evictableBytes / MAX_CACHE_BYTES}
        label={`${formatBytes(usage.evictableBytes)} of ${CAP_TEXT}`}
      />
      <Text color="textSecondary" variant="caption">
        What you view is saved so that it opens, and can be searched, without a connection. Past{' '}
        {CAP_TEXT}, the oldest copies make room. Documents you keep offline don’t count.
      </Text>
      <Button
        disabled={usage.evictableBytes === 0}
        isBusy={isClearing}
        label="Clear saved copies"
        onPress={clearCache}
        variant="soft"
      />
    </Card>
  );
}

export function OfflineStorageScreen() {
  const { memberId, companyName } = useMembership();
  const pins = usePins((state) => selectPins(state, memberId));
  const isFocused = useIsFocused();
  const [usage, setUsage] = useState(null);
  useEffect(() => {
    if (isFocused) measureCache(memberId).then(setUsage, showError);
  }, [memberId, pins, isFocused]);

  async function unpinItem({ id }) {
    await unpinDocuments(memberId, [id]);
    showSnackbar('No longer kept offline', {
      label: 'Undo',
      onPress: () => pinDocument(memberId, id).catch(showError),
    });
  }

  return (
    <Screen header={<DetailHeader subtitle={companyName} title="Offline storage" />}>
      {usage ? (
        <CardList
          empty={
            <EmptyState
              icon="pin-outline"
              message="Choose “Keep offline” in a document’s menu, and its latest version stays on this phone."
              title="Nothing kept offline"
            />
          }
          header={
            <UsageCard onCleared={() => measureCache(memberId).then(setUsage)} usage={usage} />
          }
          renderItem={(item) => <PinnedRow item={item} onUnpin={() => unpinItem(item)} />}
          sections={[
            {
              key: 'pins',
              title: `Kept offline · ${formatBytes(usage.pinnedBytes)}`,
              items: usage.pinnedItems,
            },
          ]}
        />
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}
