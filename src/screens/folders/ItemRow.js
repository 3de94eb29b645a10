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
import { APPROVAL_STATUSES, formatCount, joinDetails, ROLE_LABELS } from '../../formatting/text';

const MAX_COUNTED_ITEMS = 1000;
const NO_BREAK_SPACE = '\u00a0';
// A wrapped line never starts with the dot.
const SEPARATOR = `${NO_BREAK_SPACE}· `;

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
      {SEPARATOR}
      {approval ? (
        <Text color={approval.tone}>{approval.label}</Text>
      ) : (
        formatShortMoment(document.updatedAt)
      )}
      {activeShareCount > 0
        ? SEPARATOR + formatCount(activeShareCount, 'share').replace(' ', NO_BREAK_SPACE)
        : null}
    </>
  );
}

/** `isSelected` is undefined outside selection mode. */
export function ItemRow({ item, isSelected, onPress, onShowMenu }) {
  useVideoPrefetch(item);
  const isSelecting = isSelected !== undefined;
  const subtitle = (
    <>
      {item.type === 'folder' ? describeFolder(item) : <DocumentDetails document={item} />}
      {item.isFollowing ? NO_BREAK_SPACE.repeat(2) : null}
      {item.isFollowing ? <Icon name="bell-outline" size={13} /> : null}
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
}
