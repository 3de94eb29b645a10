import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { formatShortMoment } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
import { routes } from '../../navigation/routes';
import { useMembership } from '../../stores/session';
import { createStyles, sizes, spacing } from '../../theme';
import { DECISION_PILLS } from '../approvals/approvalText';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Pill, PillRow } from '../ui/Pill';
import { Text } from '../ui/Text';
import { CommentButtons } from './CommentButtons';
import { showCommentMenu } from './commentCommands';
import { CommentQuote } from './CommentQuote';
import { splitMentions } from './mentions';

const REPLY_AVATAR_SIZE = 28;

function getDeliveryPill({ failureMessage, isWaitingForConnection }) {
  if (failureMessage) return { label: 'Not sent', icon: 'alert-circle-outline', tone: 'error' };
  return { label: isWaitingForConnection ? 'Waiting to send' : 'Sending', icon: 'clock-outline' };
}

function getStatusPill({ resolution, resolvedBy, acceptedVersionNumber, isOutdated }) {
  if (resolution === 'accepted') {
    return { label: `Accepted in v${acceptedVersionNumber}`, icon: 'check', tone: 'success' };
  }
  if (resolution === 'dismissed') return { label: `Dismissed by ${resolvedBy.displayName}` };
  if (resolution) return { label: `Resolved by ${resolvedBy.displayName}`, icon: 'check' };
  return isOutdated ? { label: 'Outdated', icon: 'history', tone: 'warning' } : null;
}

function CommentHeading({ comment }) {
  const styles = useStyles();
  const isOwn = comment.author.id === useMembership().memberId;
  return (
    <View style={styles.heading}>
      <View style={styles.byline}>
        <Text isBold style={styles.author}>
          {isOwn ? 'You' : comment.author.displayName}
        </Text>
        {comment.isQueued ? (
          <Pill {...getDeliveryPill(comment)} />
        ) : (
          <Text color="textSecondary" variant="metadata">
            {joinDetails(
              comment.editedAt && 'Edited',
              `v${comment.versionNumber}`,
              formatShortMoment(comment.createdAt),
            )}
          </Text>
        )}
      </View>
      {isOwn && !comment.isDeleted ? (
        <IconButton
          color="textSecondary"
          icon="dots-vertical"
          label="Comment options"
          onPress={() => showCommentMenu(comment)}
          style={styles.menu}
        />
      ) : null}
    </View>
  );
}

function CommentBody({ comment }) {
  if (comment.isDeleted) return <Text color="textSecondary">This comment was deleted.</Text>;
  return (
    <Text>
      {splitMentions(comment.body, comment.mentions).map(({ text, member }, index) => (
        <Text color={member && 'accent'} isBold={Boolean(member)} key={index}>
          {text}
        </Text>
      ))}
    </Text>
  );
}

/** `isSelected` marks the comment that a link opened. `handlers` are those of `CommentButtons`. */
export function CommentRow({ comment, isSelected, ...handlers }) {
  const styles = useStyles();
  const pills = [DECISION_PILLS[comment.decision], getStatusPill(comment)].filter(Boolean);
  const isQuoteHighlighted = !comment.isQueued && !comment.isOutdated && !comment.resolution;
  const openQuote = () =>
    router.push(routes.document(comment.documentId, { commentId: comment.id }));

  return (
    // Not one accessible element, so that a screen reader reaches the buttons inside it.
    <Pressable
      accessible={false}
      onLongPress={comment.isDeleted ? undefined : () => showCommentMenu(comment)}
      style={styles.row}
    >
      {isSelected ? <View style={styles.selection} testID="selected-comment" /> : null}
      <View style={styles.avatar}>
        <Avatar person={comment.author} size={comment.parentId ? REPLY_AVATAR_SIZE : sizes.tile} />
      </View>
      <View style={styles.content}>
        <CommentHeading comment={comment} />
        {comment.anchorText ? (
          <CommentQuote comment={comment} onPress={isQuoteHighlighted ? openQuote : undefined} />
        ) : null}
        <CommentBody comment={comment} />
        {pills.length > 0 ? (
          <PillRow>
            {pills.map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </PillRow>
        ) : null}
        {comment.failureMessage ? (
          <Text color="error" role="alert" variant="caption">
            {comment.failureMessage}
          </Text>
        ) : null}
        <CommentButtons comment={comment} {...handlers} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.gutter,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.gutter,
  },
  selection: {
    backgroundColor: colors.accent,
    bottom: 0,
    left: 0,
    position: 'absolute',
    top: 0,
    width: spacing.tight,
  },
  avatar: { alignItems: 'flex-end', width: sizes.tile },
  content: { flex: 1, gap: spacing.tight },
  heading: { alignItems: 'center', flexDirection: 'row' },
  byline: {
    alignItems: 'center',
    columnGap: spacing.gap,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  author: { flexShrink: 1 },
  menu: { marginRight: -spacing.inset, marginVertical: -spacing.gutter },
}));
