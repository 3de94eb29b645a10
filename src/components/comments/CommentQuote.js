import { Fragment } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function SuggestionSegment({ segment: { operation, text } }) {
  const styles = useStyles();
  if (operation === 'equal') return text;
  const isInsertion = operation === 'insert';
  return (
    <Text color={isInsertion ? 'success' : 'error'} isBold={isInsertion} style={styles[operation]}>
      {text}
    </Text>
  );
}

function describeSuggestion({ anchorText, suggestedText }) {
  return suggestedText
    ? `Suggests replacing “${anchorText}” with “${suggestedText}”`
    : `Suggests deleting “${anchorText}”`;
}

/** The passage that a comment quotes, or the change that it suggests to it. */
export function CommentQuote({ comment, onPress }) {
  const styles = useStyles();
  const segments = comment.suggestionSegments;
  const isSuggestion = segments.length > 0;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={isSuggestion ? describeSuggestion(comment) : `Quote: ${comment.anchorText}`}
      style={styles.quote}
      {...(onPress && { hitSlop: spacing.gutter, onPress, role: 'link' })}
    >
      <Text color="textSecondary" numberOfLines={isSuggestion ? undefined : 4} variant="caption">
        {isSuggestion ? 'Suggests: ' : comment.anchorText}
        {segments.map((segment, index) => (
          <Fragment key={index}>
            {segment.operation === 'insert' && segments[index - 1]?.operation === 'delete' && ' '}
            <SuggestionSegment segment={segment} />
          </Fragment>
        ))}
      </Text>
    </Container>
  );
}

const useStyles = createStyles((colors) => ({
  quote: {
    borderLeftColor: colors.accentBorder,
    borderLeftWidth: 3,
    paddingLeft: spacing.gap,
    paddingVertical: 1,
  },
  insert: { backgroundColor: colors.successSoft },
  delete: { backgroundColor: colors.errorSoft, textDecorationLine: 'line-through' },
}));
