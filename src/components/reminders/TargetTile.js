import { Avatar } from '../ui/Avatar';
import { IconTile, ItemTile } from '../ui/Tiles';

const ICONS = {
  search: 'magnify',
  run: 'clipboard-check-outline',
  share: 'link-variant',
  approval: 'check-decagram-outline',
};

/** The tile of anything that a rule or a reminder can be about. */
export function TargetTile({ target }) {
  if (target.type === 'member') {
    return <Avatar person={{ id: target.id, displayName: target.title }} />;
  }
  return ICONS[target.type] ? <IconTile icon={ICONS[target.type]} /> : <ItemTile item={target} />;
}
