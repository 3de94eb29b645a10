import { View } from 'react-native';

import { setResolution } from '../../api/comments';
import { useAction } from '../../hooks/useAction';
import { retryComment } from '../../offline/commentQueue';
import { createStyles, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { closeThread, promptToAccept } from './commentCommands';

function CommandButton({ onPress, variant = 'text', ...props }) {
  const [runCommand, isBusy] = useAction(onPress);
  return <Button isBusy={isBusy} isCompact onPress={runCommand} variant={variant} {...props} />;
}

function listButtons(comment, { onReply, onRewrite }) {
  if (comment.failureMessage) {
    return [
      { label: 'Retry', variant: 'soft', onPress: () => retryComment(comment.id) },
      onRewrite && { label: 'Edit', onPress: () => onRewrite(comment) },
    ];
  }
  const isAllowed = (action) => comment.allowedActions.includes(action);
  const canAccept = isAllowed('accept') && !comment.isOutdated;
  const resolveLabel = isAllowed('dismiss') ? 'Mark done' : 'Resolve';
  return [
    canAccept && {
      label: 'Accept change',
      variant: 'soft',
      onPress: () => promptToAccept(comment),
    },
    isAllowed('resolve') &&
      !canAccept && { label: resolveLabel, onPress: () => closeThread(comment, 'resolved') },
    isAllowed('dismiss') && { label: 'Dismiss', onPress: () => closeThread(comment, 'dismissed') },
    isAllowed('reopen') && { label: 'Reopen', onPress: () => setResolution(comment.id, null) },
    isAllowed('reply') && onReply && { label: 'Reply', onPress: () => onReply(comment) },
  ];
}

export function CommentButtons({ comment, ...handlers }) {
  const styles = useStyles();
  const buttons = listButtons(comment, handlers).filter(Boolean);
  if (buttons.length === 0) return null;
  return (
    <View style={[styles.row, buttons[0].variant ? styles.afterFilled : styles.textOnly]}>
      {buttons.map((button) => (
        // The list recycles rows, and a button's busy state belongs to one comment.
        <CommandButton key={`${comment.id}/${button.label}`} {...button} />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { columnGap: spacing.tight, flexDirection: 'row', flexWrap: 'wrap' },
  afterFilled: { marginTop: spacing.tight },
  // Aligns the first label, rather than its touch target, with the text above.
  textOnly: { marginBottom: -spacing.gap, marginLeft: -spacing.gap, marginTop: -spacing.tight },
}));
