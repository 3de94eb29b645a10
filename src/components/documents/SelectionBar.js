import { ButtonRow, Footer } from '../layout/Footer';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const MAX_QUOTE_LENGTH = 2000;

/** Offers to comment on the selected text. `onCompose` receives "comment" or "suggest". */
export function SelectionBar({ anchorText, onCompose }) {
  const isTooLong = [...anchorText].length > MAX_QUOTE_LENGTH;
  return (
    <Footer>
      <Text color={isTooLong ? 'error' : 'textSecondary'} numberOfLines={1} variant="caption">
        {isTooLong ? 'Select 2,000 characters or fewer.' : `“${anchorText.replace(/\s+/g, ' ')}”`}
      </Text>
      <ButtonRow>
        <Button
          disabled={isTooLong}
          icon="file-edit-outline"
          label="Suggest"
          onPress={() => onCompose('suggest')}
          variant="soft"
        />
        <Button
          disabled={isTooLong}
          icon="comment-plus-outline"
          label="Comment"
          onPress={() => onCompose('comment')}
        />
      </ButtonRow>
    </Footer>
  );
}
