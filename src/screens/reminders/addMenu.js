import { router } from 'expo-router';

import { getTeamResource } from '../../api/workRecords';
import { DocumentPicker } from '../../components/documents/DocumentPicker';
import { CardList } from '../../components/layout/CardList';
import { ResourceView } from '../../components/layout/ResourceView';
import { showActionSheet } from '../../components/overlays/ActionSheet';
import { Sheet } from '../../components/overlays/Sheet';
import { openFollowSheet, openRemindSheet } from '../../components/reminders/following';
import { Avatar } from '../../components/ui/Avatar';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { requireOnline } from '../../hooks/useAction';
import { routes } from '../../navigation/routes';
import { showOverlay } from '../../stores/overlays';
import { useSession } from '../../stores/session';
import { useActiveResource } from '../../stores/useResource';

function ItemPickerSheet({ title, type, onClose }) {
  return (
    <Sheet isFullHeight title={title}>
      <DocumentPicker onPick={onClose} type={type} />
    </Sheet>
  );
}

function TeamPickerSheet({ onClose }) {
  const resource = useActiveResource(getTeamResource());
  const renderMember = (member) => (
    <ListRow
      aria-label={member.displayName}
      leading={<Avatar person={member} />}
      onPress={() => onClose({ type: 'member', id: member.id, title: member.displayName })}
      subtitle={member.superior && `Reports to ${member.superior.displayName}`}
      title={member.displayName}
    />
  );
  const emptyState = (
    <EmptyState
      icon="account-multiple-outline"
      message="You can follow the work of the people who report to you."
      title="Nobody reports to you"
    />
  );
  return (
    <Sheet isFullHeight title="Follow a person">
      <ResourceView resource={resource}>
        {({ items }) => (
          <CardList
            empty={emptyState}
            renderItem={renderMember}
            resource={resource}
            sections={[{ key: 'team', items: items.filter(({ status }) => status !== 'removed') }]}
          />
        )}
      </ResourceView>
    </Sheet>
  );
}

async function pickTarget(PickerSheet, pickerProps, openSheet) {
  const target = requireOnline() && (await showOverlay(PickerSheet, pickerProps));
  if (target) await openSheet(target);
}

export const addReminder = () =>
  pickTarget(ItemPickerSheet, { title: 'Remind me about', type: 'document' }, openRemindSheet);

const followItem = (type) =>
  pickTarget(ItemPickerSheet, { title: `Follow a ${type}`, type }, openFollowSheet);

export function showAddMenu() {
  const isStaff = useSession.getState().membership.kind === 'staff';
  return showActionSheet({
    title: 'Add a reminder',
    actions: [
      { label: 'Remind me at a time', icon: 'alarm-plus', onPress: addReminder },
      {
        label: 'Follow a document',
        icon: 'file-document-outline',
        onPress: () => followItem('document'),
      },
      {
        label: 'Follow a folder',
        description: 'Or mute one inside a folder you follow',
        icon: 'folder-outline',
        onPress: () => followItem('folder'),
      },
      isStaff && {
        label: 'Follow a person',
        icon: 'account-outline',
        onPress: () => pickTarget(TeamPickerSheet, {}, openFollowSheet),
      },
      {
        label: 'Follow a search',
        description: 'Search first, then tap Follow search',
        icon: 'magnify',
        onPress: () => router.navigate(routes.search()),
      },
    ],
  });
}
