import { View } from 'react-native';

import {
  createStyles,
  documentTypeColors,
  getTileColor,
  radii,
  sizes,
  tones,
  useColors,
} from '../../theme';
import { getBadgeLabel } from './badgeLabel';
import { Icon } from './Icon';
import { Text } from './Text';

const TYPE_ICONS = { richtext: 'text', video: 'play', other: 'paperclip' };

/** An icon on a soft square. `tone` is a key of `tones`. */
export function IconTile({ icon, tone = 'accent' }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon color={tones[tone].foreground} name={icon} />
    </View>
  );
}

export function FolderTile({ id, isShared }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { backgroundColor: getTileColor(id) }]}>
      <Icon color="onPrimary" name={isShared ? 'folder-account' : 'folder'} />
    </View>
  );
}

export function FileBadge({ documentType, fileExtension }) {
  const styles = useStyles();
  const label = getBadgeLabel(documentType, fileExtension);
  return (
    <View aria-hidden style={styles.tile}>
      <View style={[styles.page, { backgroundColor: documentTypeColors[documentType] }]}>
        <View style={styles.fold} />
        {label ? (
          <Text
            allowFontScaling={false}
            color="onPrimary"
            isBold
            style={styles.label}
            variant="badge"
          >
            {label}
          </Text>
        ) : (
          <Icon color="onPrimary" name={TYPE_ICONS[documentType]} size={18} />
        )}
      </View>
    </View>
  );
}

/** The tile of anything with a `type` of "folder" or "document". */
export function ItemTile({ item }) {
  if (item.type === 'folder') return <FolderTile id={item.id} isShared={item.isShared} />;
  return (
    <FileBadge documentType={item.documentType ?? 'other'} fileExtension={item.fileExtension} />
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    alignItems: 'center',
    borderRadius: radii.control,
    height: sizes.tile,
    justifyContent: 'center',
    width: sizes.tile,
  },
  page: {
    alignItems: 'center',
    borderRadius: radii.mark + 2,
    borderTopRightRadius: radii.control,
    height: sizes.tile,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingBottom: 6,
    width: 33,
  },
  fold: {
    backgroundColor: colors.tileOverlay,
    borderBottomLeftRadius: radii.mark,
    height: 11,
    position: 'absolute',
    right: 0,
    top: 0,
    width: 11,
  },
  label: { marginBottom: 2 },
}));
