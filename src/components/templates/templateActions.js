import { router } from 'expo-router';

import { deleteTemplate, restoreTemplate, updateTemplate } from '../../api/templates';
import { formatCount, joinDetails } from '../../formatting/text';
import { showError } from '../../hooks/useAction';
import { routes } from '../../navigation/routes';
import { showSnackbar } from '../../stores/snackbar';
import { showActionSheet } from '../overlays/ActionSheet';

export const describeTemplate = (template) =>
  joinDetails(formatCount(template.steps.length, 'step'), template.author.displayName);

export const hasTemplateMenu = (template) =>
  template.allowedActions.some((action) => action !== 'start');

export async function setTemplateActive(template, active) {
  await updateTemplate(template.id, { active });
  showSnackbar(active ? 'Template activated' : 'Template deactivated');
}

async function deleteWithUndo(template, onDeleted) {
  await deleteTemplate(template.id);
  onDeleted?.();
  showSnackbar('Template deleted. Its runs are kept.', {
    label: 'Undo',
    onPress: () => restoreTemplate(template.id).catch(showError),
  });
}

export function showTemplateMenu(template, onDeleted) {
  const isAllowed = (action) => template.allowedActions.includes(action);
  return showActionSheet({
    title: template.name,
    subtitle: describeTemplate(template),
    actions: [
      isAllowed('edit') && {
        label: 'Edit',
        icon: 'pencil-outline',
        onPress: () => router.push(routes.editTemplate(template.id)),
      },
      isAllowed('duplicate') && {
        label: 'Duplicate',
        icon: 'content-copy',
        onPress: () => router.push(routes.newTemplate({ copyOf: template.id })),
      },
      isAllowed('edit') && {
        label: template.active ? 'Deactivate' : 'Activate',
        description: template.active ? 'Nobody can start it. Runs in progress continue.' : null,
        icon: template.active ? 'pause-circle-outline' : 'play-circle-outline',
        onPress: () => setTemplateActive(template, !template.active),
      },
      isAllowed('delete') && {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => deleteWithUndo(template, onDeleted),
      },
    ],
  });
}
