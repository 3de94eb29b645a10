import { router } from 'expo-router';

import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { ItemTile } from '../../components/ui/Tiles';
import { formatBytes, joinDetails } from '../../formatting/text';
import { routes } from '../../navigation/routes';
import { usePins } from '../../offline/pins';

export function PinnedRow({ item, onUnpin }) {
  const progress = usePins((state) => state.progressById[item.id]);
  const title = item.title ?? 'A document';
  const details = item.isSaved
    ? joinDetails(item.savedVersion && `v${item.savedVersion}`, formatBytes(item.byteCount))
    : 'Not fully saved yet. It continues the next time Sheaf connects.';
  return (
    <ListRow
      leading={<ItemTile item={item} />}
      onPress={() => router.push(routes.document(item.id))}
      subtitle={progress === undefined ? details : null}
      title={title}
      trailing={
        <IconButton
          color="textSecondary"
          icon="pin-off-outline"
          label={`Stop keeping ${title} offline`}
          onPress={onUnpin}
        />
      }
    >
      {progress === undefined ? null : <ProgressBar fraction={progress} label="Saving" />}
    </ListRow>
  );
}
