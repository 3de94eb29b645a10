import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { describeEnd, describeSettings, describeStatus, isShareLive } from './describeShare';
import { ShareLink } from './ShareLink';

function Figure({ label, value }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text role="none" variant="heading">
        {value}
      </Text>
      <Text color="textSecondary" variant="metadata">
        {label}
      </Text>
    </View>
  );
}

export function ShareSummaryCard({ share }) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.row}>
        <Pill {...describeStatus(share)} />
        <Text color="textSecondary" variant="caption">
          {describeEnd(share)}
        </Text>
      </View>
      <View style={styles.row}>
        <Figure label="Opens" value={`${share.openerCount}/${share.maxOpeners}`} />
        <Figure label="Read" value={share.readCount} />
        <Figure label="Confirmed" value={share.confirmCount} />
      </View>
      {isShareLive(share) ? <ShareLink share={share} /> : null}
      <Text color="textSecondary" variant="caption">
        {describeSettings(share)}
      </Text>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.gap,
    justifyContent: 'space-between',
  },
  figure: {
    backgroundColor: colors.surfaceInset,
    borderRadius: radii.control,
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
}));
