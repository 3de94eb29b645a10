import { router } from 'expo-router';

import { abandonRun, getRunResource } from '../../api/runs';
import { showActionSheet } from '../../components/overlays/ActionSheet';
import { promptForText } from '../../components/overlays/TextPromptSheet';
import { openRemindSheet } from '../../components/reminders/following';
import { requireOnline } from '../../hooks/useAction';
import { routes } from '../../navigation/routes';
import { updateResourceData } from '../../stores/resources';

function promptToAbandon(run, onAbandoned) {
  return promptForText({
    title: 'Abandon this run?',
    subtitle: run.name,
    label: 'Reason',
    hint: 'The run can’t be continued. Its finished steps and this reason stay in your work record.',
    maxLength: 1000,
    multiline: true,
    submitLabel: 'Abandon run',
    async onSubmit(reason) {
      const abandonedRun = await abandonRun(run.id, reason);
      await onAbandoned();
      updateResourceData(getRunResource(run.id, run.member.id), () => abandonedRun);
    },
  });
}

export function showRunMenu(run, onAbandoned) {
  return showActionSheet({
    title: run.name,
    actions: [
      run.status === 'in_progress' && {
        label: 'Remind me',
        icon: 'alarm-plus',
        onPress: () => openRemindSheet({ type: 'run', id: run.id, title: run.name }),
      },
      {
        label: 'Work record',
        description: run.member.displayName,
        icon: 'chart-bar',
        onPress: () => router.push(routes.workRecord(run.member.id)),
      },
      run.allowedActions.includes('abandon') && {
        label: 'Abandon run',
        icon: 'flag-remove-outline',
        isDestructive: true,
        onPress: () => requireOnline() && promptToAbandon(run, onAbandoned),
      },
    ],
  });
}
