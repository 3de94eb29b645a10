import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, radii, sizes, spacing } from '../../theme';
import { Card, RowCard } from './Card';

const LINE_WIDTHS = ['72%', '55%', '84%', '48%', '66%', '78%'];
const PULSE_DURATION_MS = 800;

function Pulse({ children }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      aria-label="Loading"
      role="progressbar"
      style={[styles.container, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** `hasSummary` adds a card of three figures above the list. */
export function ListSkeleton({ hasSummary }) {
  const styles = useStyles();
  return (
    <Pulse>
      {hasSummary ? (
        <Card style={styles.summary}>
          <View style={styles.figures}>
            <View style={styles.figure} />
            <View style={styles.figure} />
            <View style={styles.figure} />
          </View>
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </Card>
      ) : null}
      <RowCard>
        {LINE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ))}
      </RowCard>
    </Pulse>
  );
}

/** `hasHeading` adds the lines of a title and its details above the card. */
export function TextSkeleton({ hasHeading }) {
  const styles = useStyles();
  return (
    <Pulse>
      {hasHeading ? (
        <View style={styles.heading}>
          <View style={[styles.line, styles.headingLine, styles.titleLine]} />
          <View style={[styles.line, styles.headingLine]} />
          <View style={[styles.line, styles.headingLine]} />
        </View>
      ) : null}
      <Card>
        {[...LINE_WIDTHS, ...LINE_WIDTHS].map((width, index) => (
          <View key={index} style={[styles.line, index % 3 === 0 && { width }]} />
        ))}
      </Card>
    </Pulse>
  );
}

const useStyles = createStyles((colors) => ({
  container: { paddingHorizontal: spacing.gutter },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.gutter,
    height: sizes.row,
    paddingHorizontal: spacing.inset,
  },
  tile: {
    backgroundColor: colors.surfaceInset,
    borderRadius: radii.control,
    height: sizes.tile,
    width: sizes.tile,
  },
  summary: { marginBottom: spacing.gap },
  figures: { flexDirection: 'row', gap: spacing.gap },
  figure: {
    backgroundColor: colors.surfaceInset,
    borderRadius: radii.control,
    flex: 1,
    height: sizes.row,
  },
  lines: { flex: 1, gap: spacing.gap },
  line: { backgroundColor: colors.surfaceInset, borderRadius: radii.pill, height: 12 },
  heading: { gap: spacing.inset, padding: 6, paddingBottom: spacing.inset },
  headingLine: { backgroundColor: colors.border, width: '50%' },
  titleLine: { height: 22, width: '72%' },
  shortLine: { height: 10, width: '35%' },
}));
