import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { formatCount } from '../../formatting/text';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { Stepper } from '../documents/Stepper';
import { Footer } from '../layout/Footer';
import { VirtualList } from '../layout/VirtualList';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { findRowOfChange, foldUnchanged } from './compareRows';
import { DiffParagraph } from './DiffParagraph';

function FoldRow({ paragraphCount, onPress }) {
  const styles = useStyles();
  const label = formatCount(paragraphCount, 'unchanged paragraph');
  return (
    <Touchable aria-label={`Show ${label}`} onPress={onPress} style={styles.foldTarget}>
      <View style={styles.fold}>
        <Icon name="unfold-more-horizontal" size={16} />
        <Text color="textSecondary" style={styles.foldLabel} variant="caption">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** The result of `numberChanges` on a card under `header`, and a footer that steps through it. */
export function DiffList({ paragraphs, changeCount, header }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [openFoldKeys, setOpenFoldKeys] = useState([]);
  const [activeIndex, setActiveIndex] = useState(0);
  const rows = useMemo(() => foldUnchanged(paragraphs, openFoldKeys), [paragraphs, openFoldKeys]);

  function stepToChange(changeIndex) {
    setActiveIndex(changeIndex);
    const index = findRowOfChange(rows, changeIndex);
    listRef.current.scrollToIndex({ index, animated: !isMotionReduced, viewPosition: 0.3 });
  }

  const renderRow = ({ item: row, index }) => (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        index === rows.length - 1 && styles.lastRow,
      ]}
    >
      {row.type === 'fold' ? (
        <FoldRow
          onPress={() => setOpenFoldKeys([...openFoldKeys, row.key])}
          paragraphCount={row.paragraphCount}
        />
      ) : (
        <DiffParagraph activeChangeIndex={activeIndex} paragraph={row} />
      )}
    </View>
  );

  return (
    <>
      <VirtualList
        contentContainerStyle={styles.list}
        data={rows}
        getItemType={(row) => row.type}
        keyExtractor={(row) => row.key}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        ref={listRef}
        renderItem={renderRow}
      />
      <Footer>
        <Stepper
          count={changeCount}
          index={activeIndex}
          label={`Change ${activeIndex + 1} of ${changeCount}`}
          noun="change"
          onChange={stepToChange}
        />
      </Footer>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  list: { paddingBottom: spacing.gutter, paddingHorizontal: spacing.gutter },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, paddingTop: 10 },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    paddingBottom: 10,
  },
  foldTarget: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.inset + 2,
    paddingVertical: spacing.tight,
  },
  fold: {
    alignItems: 'center',
    backgroundColor: colors.surfaceInset,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.tight,
    justifyContent: 'center',
    padding: 7,
  },
  foldLabel: { flexShrink: 1 },
}));
