import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Pill, PillRow } from '../ui/Pill';
import { Text } from '../ui/Text';

const AVATAR_SIZE = 60;

/** The props of the `Pill` for a member's or a membership's position in the company. */
export function describePosition({ isOwner, isAdmin, kind }) {
  if (isOwner) return { label: 'Owner', icon: 'crown-outline', tone: 'accent' };
  if (isAdmin) return { label: 'Admin', icon: 'shield-account-outline', tone: 'accent' };
  return { label: kind === 'partner' ? 'Partner' : 'Staff', tone: 'neutral' };
}

/** The head of a person's screen. */
export function MemberCard({ member }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Avatar person={member} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <Text variant="subheading">{member.displayName}</Text>
        <Text color="textSecondary" selectable variant="caption">
          {member.email}
        </Text>
        <PillRow>
          <Pill {...describePosition(member)} />
          {member.status === 'invited' ? <Pill label="Invited" tone="warning" /> : null}
        </PillRow>
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.inset },
  text: { flex: 1, gap: 1 },
}));
