import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import { saveGrant } from '../../api/grants';
import { MemberSelector, toggleMember } from '../../components/members/MemberPickerSheet';
import { Sheet } from '../../components/overlays/Sheet';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { formatCount, formatNames, ROLE_LABELS } from '../../formatting/text';
import { useAction } from '../../hooks/useAction';
import { showSnackbar } from '../../stores/snackbar';
import { ROLE_DETAILS } from './roles';

const ROLES_ASCENDING = ['view', 'edit', 'manage'];

/** The `members` who already hold a role above `role`, which a further grant does not lower. */
function findMembersAboveRole(members, role, grants) {
  const higherRoles = ROLES_ASCENDING.slice(ROLES_ASCENDING.indexOf(role) + 1);
  return members.filter(({ id }) =>
    grants.some((grant) => grant.member.id === id && higherRoles.includes(grant.role)),
  );
}

/** Members whose grant is refused stay selected, with the reason. */
export function AddPeopleSheet({ targetType, targetId, grantList, onClose }) {
  const [members, setMembers] = useState([]);
  const [role, setRole] = useState('view');
  const [errorMessage, setErrorMessage] = useState(null);
  const membersAboveRole = findMembersAboveRole(members, role, grantList.items);

  const [addMembers, isBusy] = useAction(async () => {
    const results = await Promise.allSettled(
      members.map((member) => saveGrant({ targetType, targetId, memberId: member.id, role })),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
      setMembers(members.filter((_, index) => results[index].status === 'rejected'));
      setErrorMessage(getErrorMessage(failure.reason));
      return;
    }
    const names = formatNames(members);
    showSnackbar(membersAboveRole.length > 0 ? `Added ${names}` : `${names} can now ${role}`);
    onClose();
  });

  const footer = (
    <>
      {errorMessage ? (
        <Notice icon="alert-circle-outline" tone="error">
          {errorMessage}
        </Notice>
      ) : null}
      {membersAboveRole.length > 0 ? (
        <Notice icon="information-outline" tone="warning">
          {formatNames(membersAboveRole)} will keep a higher role from a folder above.
        </Notice>
      ) : null}
      <SegmentedControl
        label="Role"
        onChange={setRole}
        options={grantList.grantableRoles.map((value) => ({ value, label: ROLE_LABELS[value] }))}
        value={role}
      />
      <Text color="textSecondary" variant="caption">
        {ROLE_DETAILS[role].description}
      </Text>
      <Button
        disabled={members.length === 0}
        isBusy={isBusy}
        label={
          members.length > 0
            ? `Add ${formatCount(members.length, 'person', 'people')}`
            : 'Choose people to add'
        }
        onPress={addMembers}
      />
    </>
  );
  return (
    <Sheet footer={footer} isFullHeight subtitle={grantList.title} title="Add people">
      <MemberSelector
        emptyMessage="Everyone on the staff already has access. An admin can invite more people."
        isEligible={(member) =>
          member.kind === 'staff' && !grantList.ineligibleMemberIds.includes(member.id)
        }
        onPressMember={(member) => setMembers(toggleMember(members, member))}
        selectedMembers={members}
      />
    </Sheet>
  );
}
