import { getDocumentMembersResource } from '../../api/comments';
import { pickMembers, toggleMember } from '../members/MemberPickerSheet';
import { Avatar } from '../ui/Avatar';
import { RowCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tiles';

/** The chosen approvers, and the row that picks them from those who can open the document. */
export function ApproverField({ documentId, approvers, onChange }) {
  async function pickApprovers() {
    const members = await pickMembers({
      title: 'Choose approvers',
      subtitle: 'People who can open this document',
      initialMembers: approvers,
      getResource: (query) => getDocumentMembersResource(documentId, query),
      emptyMessage: 'Nobody else can open this document. Give someone access under Permissions.',
    });
    if (members) onChange(members);
  }

  return (
    <RowCard>
      {approvers.map((approver) => (
        <ListRow
          key={approver.id}
          leading={<Avatar person={approver} />}
          subtitle={approver.kind === 'partner' && 'Partner'}
          title={approver.displayName}
          trailing={
            <IconButton
              color="textSecondary"
              icon="close"
              label={`Remove ${approver.displayName}`}
              onPress={() => onChange(toggleMember(approvers, approver))}
            />
          }
        />
      ))}
      <ListRow
        aria-label="Add approvers"
        leading={<IconTile icon="account-plus-outline" />}
        onPress={pickApprovers}
        title="Add approvers"
        titleColor="accent"
      />
    </RowCard>
  );
}
