import { View } from 'react-native';

import { useScreenBackPress } from '../../hooks/useBackPress';
import { createStyles, sizes, spacing } from '../../theme';
import { Footer } from '../layout/Footer';
import { Button } from '../ui/Button';
import { SearchField } from '../ui/SearchField';
import { Stepper } from './Stepper';

const MAX_QUERY_LENGTH = 500;

function describePosition({ query, matchCount, activeIndex }) {
  if (!query) return 'Type to find';
  if (matchCount === null) return 'Finding…';
  return matchCount === 0 ? 'No matches' : `Match ${activeIndex + 1} of ${matchCount}`;
}

/** `find` is the result of `useFind`. */
export function FindBar({ find }) {
  const styles = useStyles();
  const count = find.query ? find.matchCount : 0;

  // Android's back button closes a find that the member opened, but leaves a search hit.
  useScreenBackPress(!find.isFromSearch, find.closeFind);

  return (
    <Footer>
      <View style={styles.row}>
        <SearchField
          autoFocus={!find.isFromSearch}
          label="Find in document"
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={find.changeText}
          placeholder="Find in document"
          style={styles.field}
          value={find.text}
        />
        <Button label="Done" onPress={find.closeFind} style={styles.done} variant="text" />
      </View>
      <Stepper
        count={count}
        index={find.activeIndex}
        label={describePosition(find)}
        noun="match"
        onChange={find.setActiveIndex}
      />
    </Footer>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: spacing.tight },
  field: { flex: 1 },
  done: { minHeight: sizes.control },
}));
