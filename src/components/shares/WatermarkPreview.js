import { addMinutes, format } from 'date-fns';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Text } from '../ui/Text';

const LINE_WIDTHS = ['45%', '92%', '84%', '66%'];
const ROW_OFFSETS = [-60, -130, 20, -110, -30];

/** A miniature page under the watermark as the recipient gets it. */
export function WatermarkPreview({ watermark }) {
  const styles = useStyles();
  const now = new Date();
  const openTime = format(addMinutes(now, now.getTimezoneOffset()), 'd MMM yyyy HH:mm');
  // The left-to-right marks keep the date in order after a right-to-left watermark.
  const tile = `\u200e${watermark}\u200e · ${openTime} UTC\u2003\u2003`;
  return (
    <View accessible aria-label={`Watermark preview: ${watermark}`} role="img" style={styles.page}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
      <View style={styles.tiles}>
        {ROW_OFFSETS.map((offset) => (
          <Text
            allowFontScaling={false}
            color="textSecondary"
            isBold
            key={offset}
            numberOfLines={1}
            style={{ transform: [{ translateX: offset }] }}
            variant="metadata"
          >
            {tile.repeat(4)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: {
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
    height: 92,
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: spacing.inset,
  },
  line: { backgroundColor: colors.surfaceInset, borderRadius: radii.pill, height: 8 },
  tiles: {
    bottom: -60,
    justifyContent: 'space-around',
    left: 0,
    opacity: 0.6,
    position: 'absolute',
    // Wider than the page, so that the end of each row is clipped.
    right: -200,
    top: -60,
    transform: [{ rotate: '-14deg' }],
    transformOrigin: '25% 50%',
  },
}));
