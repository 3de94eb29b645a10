import { useAction } from '../../hooks/useAction';
import { useOverlays } from '../../stores/overlays';
import { ListRow } from './ListRow';
import { Spinner } from './Spinner';
import { IconTile } from './Tiles';

/** A row that runs an async `onPress` once at a time, with a spinner, and shows its failure. */
export function ActionRow({ icon, title, isDestructive, onPress, ...rowProps }) {
  const [runAction, isBusy] = useAction(onPress);
  // While a confirmation is open, the action waits for the user and not for the server.
  const hasOverlay = useOverlays((state) => state.overlays.length > 0);
  return (
    <ListRow
      accessory={isBusy && !hasOverlay ? <Spinner size={18} /> : null}
      aria-busy={isBusy}
      leading={<IconTile icon={icon} tone={isDestructive ? 'error' : 'neutral'} />}
      onPress={runAction}
      title={title}
      titleColor={isDestructive ? 'error' : undefined}
      {...rowProps}
    />
  );
}
