import { memo } from 'react';

import { useVideoPrefetch } from '../../components/files/useVideoPrefetch';
import { Checkmark } from '../../components/ui/Checkmark';
import { playSelectionHaptic } from '../../components/ui/haptics';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { Text } from '../../components/ui/Text';
import { ItemTile } from '../../components/ui/Tiles';
import { formatShortMoment } from '../../formatting/dates';
import {
  APPROVAL_STATUSES,
  DETAIL_SEPARATOR,
  formatCount,
  joinDetails,
  preventWrapping,
  ROLE_LABELS,
} from '../../formatting/text';

const MAX_COUNTED_ITEMS = 1000;

function describeFolder({ itemCount, isShared, partnerCount, collectMode }) {
  const countText =
    itemCount >= MAX_COUNTED_ITEMS ? '1,000+ items' : formatCount(itemCount, 'item');
  return joinDetails(
    itemCount === 0 ? 'Empty' : countText,
    isShared && (partnerCount > 0 ? formatCount(partnerCount, 'partner') : 'Shared'),
    collectMode && 'Collect',
  );
}

function DocumentDetails({ document }) {
  const { currentVersion, lastViewedVersion, activeShareCount } = document;
  const hasChanged = lastViewedVersion !== null && lastViewedVersion < currentVersion;
  const approval = APPROVAL_STATUSES[document.approvalStatus];
  return (
    <>
      {hasChanged ? (
        <Text color="accent">
          ● v{lastViewedVersion} → v{currentVersion}
        </Text>
      ) : (
        `v${currentVersion}`
      )}
      {DETAIL_SEPARATOR}
      {approval ? (
        <Text color={approval.tone}>{preventWrapping(approval.label)}</Text>
      ) : (
        formatShortMoment(document.updatedAt)
      )}
      {activeShareCount > 0
        ? DETAIL_SEPARATOR + preventWrapping(formatCount(activeShareCount, 'share'))
        : null}
    </>
  );
}

/** Marks only an exception, since every row of a followed folder is followed unless it is muted. */
function FollowMark({ isFollowing, isFolderFollowed }) {
  if (Boolean(isFollowing) === Boolean(isFolderFollowed)) return null;
  return (
    <>
      {preventWrapping(DETAIL_SEPARATOR)}
      <Icon name={isFollowing ? 'bell-outline' : 'bell-off-outline'} size={13} />
    </>
  );
}

/**
 * `isSelected` is undefined outside selection mode. Memoized, because the folder's screen renders
 * on losing focus, which would delay the screen that a row opens.
 */
export const ItemRow = memo(function ItemRow({
  item,
  isFolderFollowed,
  isSelected,
  onItemPress,
  onShowItemMenu,
}) {
  const onPress = () => onItemPress(item);
  const onShowMenu = () => onShowItemMenu(item);
  useVideoPrefetch(item);
  const isSelecting = isSelected !== undefined;
  const subtitle = (
    <>
      {item.type === 'folder' ? describeFolder(item) : <DocumentDetails document={item} />}
      <FollowMark isFolderFollowed={isFolderFollowed} isFollowing={item.isFollowing} />
    </>
  );
  const rowProps = { leading: <ItemTile item={item} />, onPress, subtitle, title: item.title };

  if (isSelecting) {
    return (
      <ListRow
        {...rowProps}
        accessory={<Checkmark isChecked={isSelected} />}
        aria-checked={isSelected}
        role="checkbox"
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      badge={
        <Pill label={ROLE_LABELS[item.role]} tone={item.role === 'manage' ? 'accent' : 'neutral'} />
      }
      onLongPress={() => {
        playSelectionHaptic();
        onShowMenu();
      }}
      trailing={
        <IconButton
          color="textSecondary"
          icon="dots-vertical"
          label={`More for ${item.title}`}
          onPress={onShowMenu}
        />
      }
    />
  );
});
