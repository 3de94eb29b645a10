import { useState } from 'react';

import { getMembersResource } from '../../api/companies';
import { joinDetails } from '../../formatting/text';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { showOverlay } from '../../stores/overlays';
import { useActiveResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';
import { ResourceView } from '../layout/ResourceView';
import { VirtualList } from '../layout/VirtualList';
import { Sheet } from '../overlays/Sheet';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Checkmark } from '../ui/Checkmark';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';

const SEARCH_DELAY_MS = 200;

/** A searchable list of members with a checkmark on each of `selectedMembers`. */
export function MemberSelector({
  getResource = getMembersResource,
  isEligible = () => true,
  emptyMessage = 'There is nobody else to choose.',
  selectedMembers,
  onPressMember,
}) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const searchedQuery = useDebouncedValue(query.trim(), SEARCH_DELAY_MS);
  const resource = useActiveResource(getResource(searchedQuery));

  function renderMember({ item: member }) {
    const isChecked = selectedMembers?.some(({ id }) => id === member.id);
    return (
      <ListRow
        accessory={selectedMembers && <Checkmark isChecked={isChecked} />}
        aria-checked={isChecked}
        aria-label={member.displayName}
        leading={<Avatar person={member} />}
        onPress={() => onPressMember(member)}
        role={selectedMembers ? 'checkbox' : 'button'}
        subtitle={joinDetails(
          member.status === 'invited' && 'Invited',
          member.status === 'removed' && 'Former member',
          member.kind === 'partner' && 'Partner',
          member.email,
        )}
        title={member.displayName}
      />
    );
  }

  const emptyState = searchedQuery ? (
    <EmptyState icon="account-search-outline" message="Check the spelling." title="No match" />
  ) : (
    <EmptyState icon="account-multiple-outline" message={emptyMessage} title="Nobody to choose" />
  );
  return (
    <>
      <SearchField
        label="Search people"
        maxLength={100}
        onChangeText={setQuery}
        placeholder="Search people"
        style={styles.search}
        value={query}
      />
      <ResourceView resource={resource}>
        {({ items }) => (
          <VirtualList
            data={items.filter(isEligible)}
            keyboardShouldPersistTaps="handled"
            keyExtractor={(member) => member.id}
            ListEmptyComponent={emptyState}
            onEndReached={resource.loadMore}
            renderItem={renderMember}
          />
        )}
      </ResourceView>
    </>
  );
}

export function toggleMember(members, member) {
  const otherMembers = members.filter(({ id }) => id !== member.id);
  return otherMembers.length < members.length ? otherMembers : [...members, member];
}

function MemberPickerSheet({ title, subtitle, initialMembers, onClose, ...selectorProps }) {
  const [members, setMembers] = useState(initialMembers);
  const footer = members && (
    <Button
      label={members.length > 0 ? `Done (${members.length})` : 'Done'}
      onPress={() => onClose(members)}
    />
  );
  return (
    <Sheet footer={footer} isFullHeight subtitle={subtitle} title={title}>
      <MemberSelector
        onPressMember={members ? (member) => setMembers(toggleMember(members, member)) : onClose}
        selectedMembers={members}
        {...selectorProps}
      />
    </Sheet>
  );
}

/** Resolves to one member. Options: title, subtitle, getResource(query), isEligible, emptyMessage. */
export const pickMember = (options) => showOverlay(MemberPickerSheet, options);

/** Resolves to an array of members, starting from `initialMembers`. */
export const pickMembers = (options) =>
  showOverlay(MemberPickerSheet, { initialMembers: [], ...options });

const useStyles = createStyles(() => ({
  search: { marginBottom: spacing.gap, marginHorizontal: spacing.inset },
}));
