import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { MAX_COMMENT_LENGTH } from './commentDraft';

const MAX_SUGGESTION_HEIGHT = 96;

/** What the draft replies to or quotes, and the replacement text of a suggestion. */
export function ComposerContext({ draft, onChange, onClear }) {
  const styles = useStyles();
  const { replyTo, quote, suggestedText } = draft;
  if (!replyTo && !quote) return null;
  const isSuggestion = suggestedText !== undefined;
  const setSuggestedText = (text) => onChange({ ...draft, suggestedText: text });

  return (
    <>
      <View style={styles.row}>
        <View style={styles.quote}>
          <Text color="textSecondary" numberOfLines={2} variant="caption">
            {quote ? quote.anchorText : `Replying to ${replyTo.authorName ?? 'a comment'}`}
          </Text>
        </View>
        {quote && !isSuggestion ? (
          <Button
            label="Suggest"
            onPress={() => setSuggestedText(quote.anchorText)}
            variant="text"
          />
        ) : null}
        <IconButton
          color="textSecondary"
          icon="close"
          label={quote ? 'Remove quote' : 'Cancel reply'}
          onPress={onClear}
        />
      </View>
      {isSuggestion ? (
        <TextField
          autoFocus
          inputStyle={styles.suggestion}
          label="Replace with"
          maxLength={MAX_COMMENT_LENGTH}
          multiline
          onChangeText={setSuggestedText}
          placeholder="Nothing: delete the passage"
          value={suggestedText}
        />
      ) : null}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', marginVertical: -spacing.tight },
  quote: {
    borderLeftColor: colors.accentBorder,
    borderLeftWidth: 3,
    flex: 1,
    paddingLeft: spacing.gap,
  },
  suggestion: { maxHeight: MAX_SUGGESTION_HEIGHT, minHeight: 0 },
}));
