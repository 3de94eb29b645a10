import { router } from 'expo-router';

import { routes } from '../../navigation/routes';
import { useVideoPrefetch } from '../files/useVideoPrefetch';
import { ListRow } from '../ui/ListRow';
import { ItemTile } from '../ui/Tiles';

/** A row that opens `document`. */
export function DocumentRow({ document, ...rowProps }) {
  useVideoPrefetch(document);
  return (
    <ListRow
      leading={<ItemTile item={document} />}
      onPress={() => router.push(routes.document(document.id))}
      title={document.title}
      {...rowProps}
    />
  );
}
