import { format } from 'date-fns';
import { router } from 'expo-router';
import { useState } from 'react';

import { getFeedResource, getWaitingResource } from '../../api/activity';
import { groupByDay } from '../../components/activity/groupByDay';
import { StrandedDraftNotices } from '../../components/editor/StrandedDraftNotices';
import { TabHeader } from '../../components/layout/Headers';
import { ResourceList } from '../../components/layout/ResourceList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { FilterChips } from '../../components/ui/FilterChips';
import { IconButton } from '../../components/ui/IconButton';
import { joinDetails } from '../../formatting/text';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { routes } from '../../navigation/routes';
import { combineResources } from '../../stores/combineResources';
import { useMembership } from '../../stores/session';
import { useResource } from '../../stores/useResource';
import { readAllItems } from './feedActions';
import { FeedRow } from './FeedRow';
import { InviteNotices } from './InviteNotices';
import { WaitingCard } from './WaitingCard';

const FILTERS = [
  {
    value: 'all',
    label: 'All',
    empty: ['bell-outline', 'No activity yet.', 'Follow a document to get reminders.'],
  },
  {
    value: 'unread',
    label: 'Unread',
    empty: ['check-all', 'You’re all caught up', 'New activity shows up here.'],
  },
  {
    value: 'documents',
    label: 'Documents',
    empty: ['file-document-outline', 'No document activity', 'Follow one to hear of its changes.'],
  },
  {
    value: 'shares',
    label: 'Shares',
    isStaffOnly: true,
    empty: ['link-variant', 'No share activity', 'Opens and confirmations show up here.'],
  },
  {
    value: 'team',
    label: 'Team',
    isStaffOnly: true,
    empty: ['account-multiple-outline', 'No team activity', 'Your reports’ steps show up here.'],
  },
  {
    value: 'mentions',
    label: 'Mentions',
    empty: ['at', 'No mentions', 'Mentions of you and replies to you show up here.'],
  },
  {
    value: 'snoozed',
    label: 'Snoozed',
    empty: ['sleep', 'Nothing snoozed', 'Swipe an item to the left to bring it back later.'],
  },
];

function listFilterOptions(isStaff, unreadCount) {
  const countText = unreadCount > 99 ? '99+' : unreadCount;
  return FILTERS.filter(({ isStaffOnly }) => isStaff || !isStaffOnly).map(({ value, label }) => ({
    value,
    label: value === 'unread' && unreadCount > 0 ? `${label} ${countText}` : label,
  }));
}

function FeedEmptyState({ filter, onClearFilter }) {
  const [icon, title, message] = FILTERS.find(({ value }) => value === filter).empty;
  const action =
    filter === 'all'
      ? { label: 'Browse documents', onPress: () => router.navigate(routes.documents()) }
      : { label: 'Show all activity', onPress: onClearFilter, variant: 'soft' };
  return <EmptyState action={action} icon={icon} message={message} title={title} />;
}

export function HomeScreen() {
  const { companyName, kind } = useMembership();
  const [filter, setFilter] = useState('all');
  const feedResource = getFeedResource(filter);
  const waiting = useResource(getWaitingResource());
  const feed = combineResources(useResource(feedResource), waiting);
  const unreadCount = useUnreadCount();

  // An empty feed hides the filters, unless they lead to snoozed items.
  const isFeedEmpty = filter === 'all' && feed.data?.items.length === 0;
  const canFeedBeEmpty = isFeedEmpty || (filter === 'all' && !feed.data);
  const snoozedFeed = useResource(canFeedBeEmpty ? getFeedResource('snoozed') : null);
  const hasFilters = !isFeedEmpty || snoozedFeed.data?.items.length > 0;
  const isWaiting = waiting.data?.approvals.length > 0 || waiting.data?.reminders.length > 0;

  const header = (
    <TabHeader subtitle={joinDetails(companyName, format(new Date(), 'EEEE, d MMMM'))} title="Home">
      {unreadCount > 0 ? (
        <IconButton
          icon="check-all"
          label="Mark all as read"
          onPress={() => readAllItems(feedResource)}
        />
      ) : null}
    </TabHeader>
  );
  const listHeader = (
    <>
      <InviteNotices />
      <StrandedDraftNotices />
      {isWaiting ? <WaitingCard waiting={waiting.data} /> : null}
      {hasFilters ? (
        <FilterChips
          onChange={setFilter}
          options={listFilterOptions(kind === 'staff', unreadCount)}
          value={filter}
        />
      ) : null}
    </>
  );
  return (
    <Screen header={header}>
      <ResourceList
        empty={<FeedEmptyState filter={filter} onClearFilter={() => setFilter('all')} />}
        header={listHeader}
        renderItem={(item) => <FeedRow feedResource={feedResource} item={item} />}
        resource={feed}
        sections={groupByDay(feed.data?.items ?? [])}
      />
    </Screen>
  );
}
