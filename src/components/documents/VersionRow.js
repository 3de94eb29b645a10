import { formatMoment } from '../../formatting/dates';
import { APPROVAL_STATUSES, formatBytes, formatCount, joinDetails } from '../../formatting/text';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Pill, PillRow } from '../ui/Pill';
import { Text } from '../ui/Text';

export function WordCountPills({ addedWordCount, removedWordCount }) {
  return (
    <>
      {addedWordCount > 0 ? (
        <Pill label={`+${formatCount(addedWordCount, 'word')}`} tone="success" />
      ) : null}
      {removedWordCount > 0 ? (
        <Pill label={`−${formatCount(removedWordCount, 'word')}`} tone="error" />
      ) : null}
    </>
  );
}

/** Props other than `version` and `isCurrent` go to the `ListRow`. */
export function VersionRow({ version, isCurrent, ...rowProps }) {
  const { number, author, note, file, addedWordCount, removedWordCount } = version;
  const approval = APPROVAL_STATUSES[version.approvalStatus];
  return (
    <ListRow
      isTopAligned
      leading={<Avatar person={author} />}
      subtitle={joinDetails(
        formatMoment(version.createdAt),
        formatBytes(version.sizeBytes),
        file?.name,
      )}
      title={joinDetails(`v${number}`, author.displayName)}
      {...rowProps}
    >
      {note ? <Text>{note}</Text> : null}
      {isCurrent || approval || addedWordCount + removedWordCount > 0 ? (
        <PillRow>
          {isCurrent ? <Pill label="Current" tone="accent" /> : null}
          {approval ? <Pill icon="check-decagram-outline" {...approval} /> : null}
          <WordCountPills addedWordCount={addedWordCount} removedWordCount={removedWordCount} />
        </PillRow>
      ) : null}
    </ListRow>
  );
}
