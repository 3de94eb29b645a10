import { Fragment } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const LIST_INDENT = 20;
const MAX_INDENT_LEVEL = 5;

function ListMarker({ style: { kind, itemNumber, isChecked } }) {
  const styles = useStyles();
  if (kind === 'task_item') {
    const name = isChecked ? 'checkbox-marked' : 'checkbox-blank-outline';
    return <Icon name={name} size={20} style={styles.checkbox} />;
  }
  return (
    <Text style={styles.marker} variant="body">
      {kind === 'numbered_item' ? `${itemNumber}.` : '•'}
    </Text>
  );
}

/** Screen readers get no color or strikethrough, so the label names each change. */
function describeSegments(segments) {
  const prefixes = { equal: '', insert: ' Added: ', delete: ' Removed: ' };
  return segments
    .map(
      ({ operation, text }) => `${prefixes[operation]}${text}${operation === 'equal' ? '' : ';'}`,
    )
    .join('');
}

/** One row of `numberChanges`. The change numbered `activeChangeIndex` is emphasized. */
export function DiffParagraph({ paragraph, activeChangeIndex }) {
  const styles = useStyles();
  const { style, segments, notes, changeRange } = paragraph;
  const isListItem = style.kind.endsWith('_item');
  const isHeading = style.kind === 'heading';
  const isActive = changeRange[0] <= activeChangeIndex && activeChangeIndex < changeRange[1];
  const marginLeft = isListItem ? (Math.min(style.level, MAX_INDENT_LEVEL) - 1) * LIST_INDENT : 0;

  function renderSegment({ operation, text, changeIndex }, index) {
    if (operation === 'equal') return text;
    const isInsertion = operation === 'insert';
    const isActiveChange = changeIndex === activeChangeIndex;
    return (
      <Fragment key={index}>
        {isInsertion && segments[index - 1]?.operation === 'delete' ? ' ' : null}
        <Text
          color={isInsertion ? 'success' : 'error'}
          isBold={isInsertion && !isHeading}
          style={[styles[operation], isActiveChange && isInsertion && styles.activeInsertion]}
          testID={operation}
        >
          {text}
        </Text>
      </Fragment>
    );
  }

  return (
    <View style={styles.row}>
      {isActive ? <View style={styles.activeBar} /> : null}
      <View style={[styles.block, styles[style.kind], { marginLeft }]}>
        {isListItem ? <ListMarker style={style} /> : null}
        <Text
          aria-label={paragraph.isChanged ? describeSegments(segments) : undefined}
          style={styles.text}
          variant={isHeading ? 'subheading' : 'body'}
        >
          {segments.map(renderSegment)}
        </Text>
      </View>
      {notes.map(({ text, changeIndex }) => (
        <View key={changeIndex} style={styles.note}>
          <Icon color="accent" name="format-paint" size={16} />
          <Text isBold={changeIndex === activeChangeIndex} style={styles.text} variant="caption">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: spacing.tight, paddingHorizontal: spacing.inset + 2, paddingVertical: spacing.tight },
  activeBar: {
    backgroundColor: colors.accent,
    borderRadius: radii.round,
    bottom: 6,
    left: 6,
    position: 'absolute',
    top: 6,
    width: 3,
  },
  block: { flexDirection: 'row' },
  text: { flex: 1, minWidth: 0 },
  marker: { minWidth: LIST_INDENT, paddingRight: 6 },
  checkbox: { marginRight: 6, marginTop: 2 },
  quote: { borderLeftColor: colors.accentBorder, borderLeftWidth: 3, paddingLeft: spacing.gutter },
  code: { backgroundColor: colors.surfaceInset, paddingHorizontal: spacing.gap },
  cell: {
    borderColor: colors.border,
    borderRadius: radii.mark,
    borderWidth: 1,
    paddingHorizontal: spacing.gap,
  },
  insert: { backgroundColor: colors.successSoft, borderRadius: radii.mark },
  activeInsertion: { textDecorationLine: 'underline' },
  delete: {
    backgroundColor: colors.errorSoft,
    borderRadius: radii.mark,
    textDecorationLine: 'line-through',
  },
  note: {
    backgroundColor: colors.accentSoft,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
  },
}));
