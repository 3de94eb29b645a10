import { getDocumentMembersResource } from '../../api/comments';
import { useResource } from '../../stores/useResource';
import { Chip, ChipRow } from '../ui/Chip';
import { Text } from '../ui/Text';
import { filterMembersByName } from './mentions';

const MAX_SUGGESTION_COUNT = 10;

/** The members to offer for `query`; nothing while it is null. */
export function MentionSuggestions({ documentId, query, onPick }) {
  // The first page loads with the screen, so that mentions also work offline.
  const firstPage = useResource(getDocumentMembersResource(documentId)).data;
  const needsSearch = Boolean(query && firstPage?.nextCursor);
  const searchPage = useResource(
    needsSearch ? getDocumentMembersResource(documentId, query) : null,
  ).data;
  if (query === null || !firstPage) return null;

  const members = filterMembersByName((searchPage ?? firstPage).items, query);
  if (members.length === 0) {
    // With a space in the query, the member has gone on with their sentence.
    return query.includes(' ') ? null : (
      <Text color="textSecondary" variant="caption">
        No match among the people who can open this document.
      </Text>
    );
  }
  return (
    <ChipRow>
      {members.slice(0, MAX_SUGGESTION_COUNT).map((member) => (
        <Chip
          aria-label={`Mention ${member.displayName}`}
          icon="at"
          key={member.id}
          label={member.displayName}
          onPress={() => onPick(member)}
        />
      ))}
    </ChipRow>
  );
}
