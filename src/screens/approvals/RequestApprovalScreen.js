import { isPast } from 'date-fns';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getApprovalsResource, requestApproval } from '../../api/approvals';
import { getDocumentMembersResource } from '../../api/comments';
import { getDocumentResource } from '../../api/documents';
import { getErrorMessage } from '../../api/errors';
import { ApproverField } from '../../components/approvals/ApproverField';
import { Footer } from '../../components/layout/Footer';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ReminderField, setReminder } from '../../components/reminders/ReminderField';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { playSuccessHaptic } from '../../components/ui/haptics';
import { Notice } from '../../components/ui/Notice';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TextField } from '../../components/ui/TextField';
import { useAction } from '../../hooks/useAction';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { goBack } from '../../navigation/routes';
import { invalidateResources } from '../../stores/resources';
import { showSnackbar } from '../../stores/snackbar';
import { useResource } from '../../stores/useResource';

const MAX_APPROVER_COUNT = 20;
const MAX_NOTE_LENGTH = 500;

/** The approvers of the latest request who can still open the document. */
function usePreviousApprovers(documentId) {
  const latestApproval = useResource(getApprovalsResource(documentId)).data?.items[0];
  const members = useResource(getDocumentMembersResource(documentId)).data?.items ?? [];
  return members.filter((member) => latestApproval?.approvers.some(({ id }) => id === member.id));
}

/** The request is already sent, so a failure here must not look like its failure. */
async function setApprovalReminder(approval, dueAt) {
  const reminder = {
    targetType: 'approval',
    targetId: approval.id,
    dueAt,
    cancelTriggers: ['approval_result'],
  };
  try {
    await setReminder(reminder);
  } catch {
    showSnackbar('Approval requested, but your reminder wasn’t set.', {
      label: 'Retry',
      onPress: () => setReminder(reminder),
    });
  }
}

export function RequestApprovalScreen() {
  const { id: documentId } = useLocalSearchParams();
  const resource = useResource(getDocumentResource(documentId));
  const document = resource.data;
  const previousApprovers = usePreviousApprovers(documentId);
  const [chosenApprovers, setChosenApprovers] = useState(null);
  const [note, setNote] = useState('');
  const [reminderDueAt, setReminderDueAt] = useState(null);
  const [failureMessage, setFailureMessage] = useState(null);
  const allowLeaving = useUnsavedGuard(chosenApprovers?.length > 0 || note.trim() !== '');

  const approvers = chosenApprovers ?? previousApprovers;
  const isReminderPast = reminderDueAt !== null && isPast(reminderDueAt);
  const hasTooManyApprovers = approvers.length > MAX_APPROVER_COUNT;

  const [submitRequest, isBusy] = useAction(
    async () => {
      setFailureMessage(null);
      const approval = await requestApproval(documentId, {
        approverIds: approvers.map(({ id }) => id),
        note,
        versionNumber: document.currentVersion,
      });
      playSuccessHaptic();
      if (reminderDueAt) await setApprovalReminder(approval, reminderDueAt);
      allowLeaving();
      goBack();
    },
    (error) => {
      setFailureMessage(getErrorMessage(error));
      if (error.status === 409) invalidateResources();
    },
  );

  const errorMessage = hasTooManyApprovers
    ? `Choose at most ${MAX_APPROVER_COUNT} approvers.`
    : failureMessage;
  const footer = document && (
    <Footer>
      {errorMessage ? (
        <Notice icon="alert-circle-outline" tone="error">
          {errorMessage}
        </Notice>
      ) : null}
      <Button
        disabled={approvers.length === 0 || hasTooManyApprovers || isReminderPast}
        isBusy={isBusy}
        label={`Request approval of v${document.currentVersion}`}
        onPress={submitRequest}
      />
    </Footer>
  );

  return (
    <Screen
      footer={footer}
      header={<DetailHeader subtitle={document?.title} title="Request approval" />}
    >
      <ResourceView resource={resource}>
        {() => (
          <ScreenScrollView>
            <Notice icon="information-outline">
              Everyone you choose has to approve. Saving a new version cancels the request.
            </Notice>
            <SectionHeader title="Approvers" />
            <ApproverField
              approvers={approvers}
              documentId={documentId}
              onChange={setChosenApprovers}
            />
            <Card>
              <TextField
                label="Note to approvers (optional)"
                maxLength={MAX_NOTE_LENGTH}
                multiline
                onChangeText={setNote}
                placeholder="What should they look at?"
                value={note}
              />
              <ReminderField
                label="Remind me unless decided"
                onChange={setReminderDueAt}
                value={reminderDueAt}
              />
            </Card>
          </ScreenScrollView>
        )}
      </ResourceView>
    </Screen>
  );
}
