import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Figure, FigureRow } from '../ui/Figure';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { describeEnd, describeSettings, describeStatus, isShareLive } from './describeShare';
import { ShareLink } from './ShareLink';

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
      <FigureRow>
        <Figure label="Opens" value={`${share.openerCount}/${share.maxOpeners}`} />
        <Figure label="Read" value={share.readCount} />
        <Figure label="Confirmed" value={share.confirmCount} />
      </FigureRow>
      {isShareLive(share) ? <ShareLink share={share} /> : null}
      <Text color="textSecondary" variant="caption">
        {describeSettings(share)}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.gap,
    justifyContent: 'space-between',
  },
}));
