import { View } from 'react-native';

import { formatTime } from '../../formatting/dates';
import { formatCount, joinDetails } from '../../formatting/text';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { useVideoPrefetch } from '../files/useVideoPrefetch';
import { formatDueTime } from '../reminders/labels';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Pill, PillRow } from '../ui/Pill';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tiles';
import { Touchable } from '../ui/Touchable';
import { ProgressLines } from './ProgressLines';

// A type with a `tone` is about no person, so it has a tile in place of an avatar.
const TYPE_STYLES = {
  new_version: { icon: 'pencil' },
  comment: { icon: 'comment-text' },
  mention: { icon: 'at' },
  reply: { icon: 'reply' },
  approval_requested: { icon: 'account-clock' },
  approval_result: { icon: 'check-decagram' },
  approval_cancelled: { icon: 'cancel', tone: 'neutral' },
  access_granted: { icon: 'key' },
  access_requested: { icon: 'lock-open' },
  share_opened: { icon: 'link-variant' },
  share_confirmed: { icon: 'check-decagram' },
  share_refused: { icon: 'link-variant-off', tone: 'error' },
  share_expiring: { icon: 'timer-sand', tone: 'warning' },
  step_done: { icon: 'check-circle' },
  search_match: { icon: 'text-search', tone: 'accent' },
  reminder_due: { icon: 'alarm', tone: 'warning' },
};

function EntryTile({ entry }) {
  const { icon, tone } = TYPE_STYLES[entry.type];
  if (tone) return <IconTile icon={icon} tone={tone} />;
  const [actor] = entry.actors;
  if (actor) return <Avatar badgeIcon={icon} person={actor} />;
  return <Avatar badgeIcon={icon} icon="web" person={entry.target} />;
}

function listChangePills({ fromVersion, toVersion, addedWordCount, removedWordCount }) {
  const removedText = addedWordCount
    ? removedWordCount.toLocaleString('en')
    : formatCount(removedWordCount, 'word');
  return [
    { label: `v${fromVersion} → v${toVersion}`, tone: 'accent' },
    addedWordCount > 0 && { label: `+${formatCount(addedWordCount, 'word')}`, tone: 'success' },
    removedWordCount > 0 && { label: `−${removedText}`, tone: 'error' },
  ].filter(Boolean);
}

function listPills({ versionChange, snoozedUntil }) {
  const pills = versionChange ? listChangePills(versionChange) : [];
  if (!snoozedUntil) return pills;
  return [...pills, { label: formatDueTime(snoozedUntil), icon: 'sleep', tone: 'warning' }];
}

/**
 * A row of the Home feed or of a rule's timeline. Only a feed item has `read`, `reason` and a menu.
 * @param {{ entry: import('../../api/schema').components['schemas']['FeedItem'] }} props
 */
export function ActivityRow({ entry, onShowMenu, ...rowProps }) {
  const styles = useStyles();
  useVideoPrefetch(entry.target);
  const isUnread = entry.read === false;
  const time = formatTime(entry.at);
  const pills = listPills(entry);
  const details = joinDetails(entry.detail, entry.reason);
  const spokenParts = [
    isUnread && 'Unread',
    entry.text,
    ...pills.map(({ label }) => label),
    entry.quote,
    entry.progress?.label,
    details,
    time,
  ];

  const timeText = (
    <Text color="textSecondary" maxFontSizeMultiplier={1.3} variant="metadata">
      {time}
    </Text>
  );
  const trailing = onShowMenu ? (
    <Touchable
      aria-label={`Options for ${entry.text}`}
      onPress={onShowMenu}
      style={styles.trailing}
    >
      {timeText}
      <View style={styles.marks}>
        {isUnread ? <View style={styles.unreadDot} /> : null}
        <Icon name="dots-horizontal" size={18} />
      </View>
    </Touchable>
  ) : (
    <View style={styles.trailing}>{timeText}</View>
  );

  return (
    <ListRow
      aria-label={spokenParts.filter(Boolean).join('. ')}
      isTopAligned
      leading={<EntryTile entry={entry} />}
      onLongPress={onShowMenu}
      trailing={trailing}
      {...rowProps}
    >
      <Text>
        {entry.textParts.map(({ text, isStrong }, index) => (
          <Text isBold={isStrong} key={index}>
            {text}
          </Text>
        ))}
      </Text>
      {pills.length > 0 ? (
        <PillRow style={styles.pills}>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </PillRow>
      ) : null}
      {entry.quote ? (
        <View style={styles.quote}>
          <Text color="textSecondary" numberOfLines={2} variant="caption">
            {entry.quote}
          </Text>
        </View>
      ) : null}
      {entry.progress ? <ProgressLines lines={[entry.progress]} /> : null}
      {details ? (
        <Text color="textSecondary" numberOfLines={2} style={styles.details} variant="metadata">
          {details}
        </Text>
      ) : null}
    </ListRow>
  );
}

const useStyles = createStyles((colors) => ({
  trailing: {
    alignItems: 'flex-end',
    gap: spacing.tight,
    minHeight: sizes.row,
    minWidth: sizes.touchTarget + spacing.tight,
    paddingLeft: spacing.tight,
    paddingRight: 10,
    paddingTop: spacing.gutter,
  },
  marks: { alignItems: 'center', flexDirection: 'row', gap: spacing.tight },
  unreadDot: { backgroundColor: colors.accent, borderRadius: radii.round, height: 8, width: 8 },
  pills: { marginBottom: 1 },
  quote: {
    borderLeftColor: colors.accentBorder,
    borderLeftWidth: 3,
    marginVertical: 2,
    paddingLeft: spacing.gap,
  },
  details: { marginTop: 2 },
}));
