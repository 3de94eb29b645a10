import { useState } from 'react';

import { createInvite } from '../../api/companies';
import { getErrorMessage } from '../../api/errors';
import { Footer } from '../../components/layout/Footer';
import { DetailHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { pickMember } from '../../components/members/MemberPickerSheet';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card, RowCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import { formatCount } from '../../formatting/text';
import { requireOnline, useAction } from '../../hooks/useAction';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { goBack } from '../../navigation/routes';
import { useMembership } from '../../stores/session';
import { showSnackbar } from '../../stores/snackbar';
import { parseEmailList } from './parseEmailList';

function describeFailure(email, error) {
  if (error.code === 'invalid_input') return `${email} isn’t a valid address.`;
  return error.code === 'already_member' ? error.message : `${email}: ${getErrorMessage(error)}`;
}

export function InviteStaffScreen() {
  const { memberId, displayName, companyName } = useMembership();
  const [text, setText] = useState('');
  const [superior, setSuperior] = useState({ id: memberId, displayName });
  const [failures, setFailures] = useState([]);
  const allowLeaving = useUnsavedGuard(text.trim() !== '');
  const emails = parseEmailList(text);

  const [sendInvites, isBusy] = useAction(async () => {
    if (!requireOnline()) return;
    const newFailures = [];
    for (const email of emails) {
      await createInvite({ email, superiorId: superior.id }).catch((error) =>
        newFailures.push({ email, message: describeFailure(email, error) }),
      );
    }
    const sentCount = emails.length - newFailures.length;
    if (sentCount > 0) showSnackbar(`Sent ${formatCount(sentCount, 'invite')}`);
    setFailures(newFailures);
    setText(newFailures.map(({ email }) => email).join('\n'));
    if (newFailures.length > 0) return;
    allowLeaving();
    goBack();
  });

  async function chooseSuperior() {
    const member = await pickMember({
      title: 'Reports to',
      isEligible: ({ kind }) => kind === 'staff',
    });
    if (member) setSuperior(member);
  }

  const footer = (
    <Footer>
      <Button
        disabled={emails.length === 0}
        isBusy={isBusy}
        label={emails.length > 0 ? `Send ${formatCount(emails.length, 'invite')}` : 'Send invites'}
        onPress={sendInvites}
      />
    </Footer>
  );
  return (
    <Screen footer={footer} header={<DetailHeader subtitle={companyName} title="Invite staff" />}>
      <ScreenScrollView>
        <Card>
          <TextField
            autoCapitalize="none"
            autoCorrect={false}
            error={failures.map(({ message }) => message).join('\n') || null}
            hint="Type or paste one address or a whole list."
            inputMode="email"
            label="Email addresses"
            multiline
            numberOfLines={6}
            onChangeText={setText}
            placeholder="liam@company.com, priya@company.com"
            value={text}
          />
        </Card>
        <RowCard>
          <ListRow
            hasChevron
            leading={<Avatar person={superior} />}
            onPress={chooseSuperior}
            subtitle="Sees their work records"
            title={`Reports to ${superior.displayName}`}
          />
        </RowCard>
        <Notice icon="information-outline" tone="neutral">
          An invite lasts 14 days. New people see nothing until you give them a role on a folder,
          which you can do right away.
        </Notice>
      </ScreenScrollView>
    </Screen>
  );
}
