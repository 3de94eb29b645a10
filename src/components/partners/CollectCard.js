import { updateFolderSharing } from '../../api/partners';
import { requireOnline, useAction } from '../../hooks/useAction';
import { confirmAction } from '../overlays/ConfirmDialog';
import { promptForText } from '../overlays/TextPromptSheet';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Switch } from '../ui/Switch';
import { IconTile } from '../ui/Tiles';
import { describeCollectOff } from './describePartners';

const MAX_INSTRUCTIONS_LENGTH = 1000;

function editInstructions(folder) {
  return promptForText({
    title: 'Instructions for partners',
    subtitle: 'Shown at the top of the folder',
    label: 'Instructions',
    placeholder: 'What to upload, and by when',
    initialValue: folder.instructions,
    isOptional: true,
    maxLength: MAX_INSTRUCTIONS_LENGTH,
    multiline: true,
    submitLabel: 'Save',
    onSubmit: (instructions) => updateFolderSharing(folder.id, { instructions }),
  });
}

/** `partners` is the folder's partner list, with its totals. */
export function CollectCard({ partners, canManage }) {
  const { folder, inheritsCollect } = partners;
  const [setCollectMode, isBusy] = useAction(async (collectMode) => {
    if (!requireOnline()) return;
    const isConfirmed =
      collectMode ||
      (await confirmAction({
        title: 'Turn Collect off?',
        message: describeCollectOff(partners),
        confirmLabel: 'Turn off',
        isDestructive: true,
      }));
    if (isConfirmed) await updateFolderSharing(folder.id, { collectMode });
  });

  return (
    <RowCard>
      <ListRow
        isTopAligned
        leading={<IconTile icon="tray-arrow-down" />}
        subtitle={
          inheritsCollect
            ? 'On for a folder above this one, so partners see only their own documents here too.'
            : 'Partners can upload, but see only their own documents and not each other.'
        }
        title="Collect"
        trailing={
          <Switch
            disabled={!canManage || inheritsCollect || isBusy}
            label="Collect"
            onValueChange={setCollectMode}
            value={folder.inCollect}
          />
        }
      />
      {canManage || folder.instructions ? (
        <ListRow
          hasChevron={canManage}
          leading={<IconTile icon="text-box-outline" tone="neutral" />}
          onPress={canManage ? () => requireOnline() && editInstructions(folder) : undefined}
          subtitle={folder.instructions || 'Tell partners what to upload, and by when.'}
          title="Instructions"
        />
      ) : null}
    </RowCard>
  );
}
