import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { CardList } from '../../components/layout/CardList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { formatCount, joinDetails } from '../../formatting/text';
import { requireOnline } from '../../hooks/useAction';
import { routes } from '../../navigation/routes';
import { useMembership } from '../../stores/session';
import { createStyles, spacing } from '../../theme';
import { DirectoryRow, getMemberTitle } from './DirectoryRow';
import { InviteRow } from './InviteRow';
import { flattenReportingTree, searchMembers } from './reportingTree';

export const openStaffInvite = () => requireOnline() && router.push(routes.inviteStaff());

const EMPTY_STATES = {
  search: {
    icon: 'account-search-outline',
    title: 'No match',
    message: 'Try part of a name or an email address.',
  },
  partners: {
    icon: 'handshake-outline',
    title: 'No partners yet',
    message: 'A folder’s manager invites partners from that folder.',
    action: { label: 'Open Documents', onPress: () => router.dismissTo(routes.documents()) },
  },
  invites: {
    icon: 'email-check-outline',
    title: 'No invites waiting',
    message: 'An invite shows here until it’s accepted.',
    action: { label: 'Invite staff', onPress: openStaffInvite },
  },
};

/** The reporting tree, the partners and the invites, or the members who match the search. */
export function Directory({ members, resource }) {
  const styles = useStyles();
  const { memberId, isAdmin } = useMembership();
  const [query, setQuery] = useState('');
  const [segment, setSegment] = useState('staff');
  const [collapsedIds, setCollapsedIds] = useState([]);

  const staff = members.filter(({ kind }) => kind === 'staff');
  const partners = members.filter(({ kind }) => kind === 'partner');
  const invited = members.filter(({ invite }) => invite);
  const segments = [
    { value: 'staff', label: 'Staff' },
    { value: 'partners', label: 'Partners' },
    isAdmin && {
      value: 'invites',
      label: invited.length ? `Invites (${invited.length})` : 'Invites',
    },
  ].filter(Boolean);
  const selectedSegment = segments.some(({ value }) => value === segment) ? segment : 'staff';
  const view = query.trim() ? 'search' : selectedSegment;

  function getSections() {
    if (view === 'staff') return [{ key: view, items: flattenReportingTree(staff, collapsedIds) }];
    if (view === 'partners') return [{ key: view, items: partners }];
    if (view === 'invites') return [{ key: view, items: invited }];
    return [
      { key: 'staff', title: 'Staff', isMinor: true, items: searchMembers(staff, query) },
      { key: 'partners', title: 'Partners', isMinor: true, items: searchMembers(partners, query) },
    ];
  }

  function describeMember(member) {
    if (member.kind === 'partner') return member.status === 'invited' ? null : member.email;
    const superior = view === 'search' && staff.find(({ id }) => id === member.superiorId);
    return joinDetails(
      member.id === memberId && 'You',
      superior && `Reports to ${getMemberTitle(superior)}`,
      member.reportCount > 0 && formatCount(member.reportCount, 'report'),
    );
  }

  function renderMember(member) {
    if (view === 'invites') return <InviteRow member={member} />;
    const isCollapsed = collapsedIds.includes(member.id);
    const otherIds = collapsedIds.filter((id) => id !== member.id);
    return (
      <DirectoryRow
        isCollapsed={isCollapsed}
        member={member}
        onToggle={() => setCollapsedIds(isCollapsed ? otherIds : [...otherIds, member.id])}
        subtitle={describeMember(member)}
      />
    );
  }

  const isOnlyStaffMember = view === 'staff' && staff.length === 1;
  return (
    <>
      <View style={styles.filters}>
        <SearchField
          label="Search people"
          maxLength={100}
          onChangeText={setQuery}
          placeholder="Search people"
          value={query}
        />
        {view === 'search' ? null : (
          <SegmentedControl label="Show" onChange={setSegment} options={segments} value={view} />
        )}
      </View>
      <CardList
        empty={<EmptyState {...EMPTY_STATES[view]} />}
        key={view}
        ListFooterComponent={
          isOnlyStaffMember ? (
            <Button
              icon="account-plus-outline"
              label="Invite your team"
              onPress={openStaffInvite}
            />
          ) : null
        }
        renderItem={renderMember}
        resource={resource}
        sections={getSections()}
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  filters: { gap: spacing.gap, paddingBottom: spacing.gap, paddingHorizontal: spacing.gutter },
}));
