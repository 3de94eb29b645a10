import { showActionSheet } from '../../components/overlays/ActionSheet';
import { describeFilters } from '../../components/search/filters';
import {
  createDeleteAction,
  followSavedSearch,
  getSavedFilters,
  getSavedSearchTitle,
} from '../../components/search/savedSearches';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { IconTile } from '../../components/ui/Tiles';
import { useMembership } from '../../stores/session';

function getTileProps({ isFollowing, newMatchCount }) {
  if (newMatchCount > 0) return { icon: 'bell-ring-outline', tone: 'accent' };
  return { icon: isFollowing ? 'bell-outline' : 'bookmark-outline', tone: 'neutral' };
}

export function SavedSearchRow({ saved, onPress }) {
  const { timeZone } = useMembership();
  const title = getSavedSearchTitle(saved, timeZone);
  const filterText = describeFilters(getSavedFilters(saved), timeZone) || 'Everywhere';

  function showMenu() {
    const followAction = {
      label: saved.isFollowing ? 'Follow settings' : 'Follow',
      icon: saved.isFollowing ? 'bell-check-outline' : 'bell-plus-outline',
      onPress: () => followSavedSearch(saved, timeZone),
    };
    showActionSheet({ title, actions: [followAction, createDeleteAction(saved)] });
  }

  return (
    <ListRow
      badge={
        saved.newMatchCount > 0 ? <Pill label={`${saved.newMatchCount} new`} tone="accent" /> : null
      }
      leading={<IconTile {...getTileProps(saved)} />}
      onLongPress={showMenu}
      onPress={onPress}
      subtitle={saved.query ? filterText : 'Any words'}
      title={title}
      trailing={
        <IconButton
          color="textSecondary"
          icon="dots-vertical"
          label={`More for ${title}`}
          onPress={showMenu}
        />
      }
    />
  );
}
