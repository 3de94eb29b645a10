import * as Clipboard from 'expo-clipboard';
import { View } from 'react-native';

import { formatShortMoment } from '../../formatting/dates';
import { APPROVAL_STATUSES, joinDetails } from '../../formatting/text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { showSnackbar } from '../../stores/snackbar';
import { createStyles, sizes, spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { playSuccessHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// A longer title is set smaller, so that the banner and the text stay on screen.
const LONG_TITLE_LENGTH = 50;

export async function copyAddress(address) {
  await Clipboard.setStringAsync(address);
  playSuccessHaptic();
  showSnackbar('Address copied. It works for members and partners who have access.');
}

function ApprovalPill({ status, progress }) {
  if (!(status in APPROVAL_STATUSES)) return null;
  const { label, tone } = APPROVAL_STATUSES[status];
  const count = progress && `${progress.approvedCount} of ${progress.approverCount}`;
  return <Pill label={joinDetails(label, count)} tone={tone} />;
}

/** The title, the displayed `version` with its author and approval, and the fixed address. */
export function DocumentHeading({ document, version }) {
  const styles = useStyles();
  const isCurrent = version.number === document.currentVersion;
  const isNarrow = useIsNarrow();
  const longTitleVariant = isNarrow ? 'barTitle' : 'subheading';
  const shortTitleVariant = isNarrow ? 'subheading' : 'title';
  const titleVariant =
    document.title.length > LONG_TITLE_LENGTH ? longTitleVariant : shortTitleVariant;
  return (
    <View style={styles.heading}>
      <Text variant={titleVariant}>{document.title}</Text>
      <View style={styles.details}>
        <View style={styles.author}>
          <Avatar person={version.author} size={24} />
          <Text color="textSecondary" style={styles.shrinking} variant="caption">
            {joinDetails(
              `v${version.number}`,
              version.author.displayName,
              formatShortMoment(version.createdAt),
            )}
          </Text>
        </View>
        <ApprovalPill
          progress={isCurrent ? document.review.pendingApproval : null}
          status={version.approvalStatus}
        />
      </View>
      <Touchable
        aria-label="Copy address"
        onPress={() => copyAddress(document.address)}
        style={styles.address}
      >
        <Icon name="link-variant" size={16} />
        <Text color="textSecondary" numberOfLines={1} style={styles.shrinking} variant="caption">
          {document.address.replace(/^https?:\/\//, '')}
        </Text>
        <Icon color="accent" name="content-copy" size={17} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(() => ({
  heading: { paddingHorizontal: 6 },
  details: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    justifyContent: 'space-between',
    marginTop: spacing.tight,
  },
  author: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 6 },
  shrinking: { flexShrink: 1 },
  address: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    marginBottom: -spacing.gap,
    marginTop: -spacing.tight,
    minHeight: sizes.touchTarget,
  },
}));
