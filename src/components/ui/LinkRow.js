import { router } from 'expo-router';

import { ListRow } from './ListRow';
import { IconTile } from './Tiles';

/** A row that opens the screen at `href`. */
export function LinkRow({ icon, href, ...rowProps }) {
  return (
    <ListRow
      hasChevron
      leading={<IconTile icon={icon} />}
      onPress={() => router.push(href)}
      {...rowProps}
    />
  );
}
