import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { getRulesResource } from '../../api/followRules';
import { getRemindersResource } from '../../api/reminders';
import { TabHeader } from '../../components/layout/Headers';
import { ResourceList } from '../../components/layout/ResourceList';
import { Screen } from '../../components/layout/Screen';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { RowCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { FilterChips } from '../../components/ui/FilterChips';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { IconTile } from '../../components/ui/Tiles';
import { routes } from '../../navigation/routes';
import { combineResources } from '../../stores/combineResources';
import { useMembership } from '../../stores/session';
import { useResource } from '../../stores/useResource';
import { addReminder, showAddMenu } from './addMenu';
import { RuleRow } from './RuleRow';

const UPCOMING_ROW_COUNT = 2;

const TARGET_FILTERS = [
  { value: 'document', label: 'Documents' },
  { value: 'folder', label: 'Folders' },
  { value: 'member', label: 'People', isStaffOnly: true },
  { value: 'search', label: 'Searches' },
];

function UpcomingSection({ reminders: { items, totalCount } }) {
  const action = {
    label: totalCount > 0 ? `All ${totalCount}` : 'History',
    'aria-label': 'All timed reminders',
    onPress: () => router.push(routes.timedReminders()),
  };
  return (
    <View>
      <SectionHeader action={action} hasNoGap title="Coming up" />
      <RowCard>
        {items.slice(0, UPCOMING_ROW_COUNT).map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
        {items.length === 0 ? (
          <ListRow
            hasChevron
            leading={<IconTile icon="alarm-plus" />}
            onPress={addReminder}
            subtitle="Pick a document and a time"
            title="Set a reminder"
          />
        ) : null}
      </RowCard>
    </View>
  );
}

function RulesEmptyState({ filterLabel }) {
  return (
    <EmptyState
      action={{ label: 'Follow something', onPress: showAddMenu }}
      icon="bell-plus-outline"
      message="Hear once about each change to what you follow, and see its progress here."
      title={
        filterLabel ? `No ${filterLabel.toLowerCase()} followed` : 'Not following anything yet'
      }
    />
  );
}

export function RemindersScreen() {
  const isStaff = useMembership().kind === 'staff';
  const [targetType, setTargetType] = useState(null);
  const rulesResource = getRulesResource(targetType);
  const reminders = useResource(getRemindersResource());
  const rules = combineResources(useResource(rulesResource), reminders);
  const ruleCount = rules.data?.totalCount;
  const filterOptions = [
    { value: null, label: ruleCount ? `All ${ruleCount > 99 ? '99+' : ruleCount}` : 'All' },
    ...TARGET_FILTERS.filter(({ isStaffOnly }) => isStaff || !isStaffOnly),
  ];

  const header = (
    <TabHeader title="Reminders">
      <IconButton
        icon="tune-variant"
        label="Notification settings"
        onPress={() => router.push(routes.notificationSettings())}
      />
      <IconButton icon="plus" isFilled label="Add a reminder" onPress={showAddMenu} />
    </TabHeader>
  );
  const listHeader = (
    <>
      {reminders.data ? <UpcomingSection reminders={reminders.data} /> : null}
      <View>
        <SectionHeader hasNoGap title="Following" />
        {ruleCount === 0 && !targetType ? null : (
          <FilterChips onChange={setTargetType} options={filterOptions} value={targetType} />
        )}
      </View>
    </>
  );
  const selectedFilter = TARGET_FILTERS.find(({ value }) => value === targetType);
  return (
    <Screen header={header}>
      <ResourceList
        empty={<RulesEmptyState filterLabel={selectedFilter?.label} />}
        header={listHeader}
        renderItem={(rule) => <RuleRow rule={rule} rulesResource={rulesResource} />}
        resource={rules}
        sections={[{ key: 'rules', items: rules.data?.items ?? [] }]}
      />
    </Screen>
  );
}
