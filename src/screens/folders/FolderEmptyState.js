import { router } from 'expo-router';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { routes } from '../../navigation/routes';
import { useMembership } from '../../stores/session';
import { showCreateMenu } from './folderMenus';

export function FolderEmptyState({ folder }) {
  const { companyName, isAdmin } = useMembership();
  if (folder.role === null) {
    const contactName = folder.accessContact?.displayName ?? `your contact at ${companyName}`;
    return (
      <EmptyState
        icon="folder-key-outline"
        message={`Ask ${contactName} for access to a folder.`}
        title="Nothing shared with you yet"
      />
    );
  }
  if (!folder.allowedActions.includes('upload')) {
    return (
      <EmptyState
        icon="folder-open-outline"
        message="Follow it to hear when something is added."
        title="This folder is empty"
      />
    );
  }
  return (
    <EmptyState
      action={{ label: 'Add something', icon: 'plus', onPress: () => showCreateMenu(folder) }}
      icon="folder-open-outline"
      message={
        folder.allowedActions.includes('create_folder')
          ? 'Upload files, write a document or make a folder.'
          : 'Upload a file or take a photo.'
      }
      title={folder.isRoot ? 'No documents yet' : 'This folder is empty'}
    >
      {folder.isRoot && isAdmin ? (
        <Button
          label="Invite staff"
          onPress={() => router.push(routes.inviteStaff())}
          variant="text"
        />
      ) : null}
    </EmptyState>
  );
}
