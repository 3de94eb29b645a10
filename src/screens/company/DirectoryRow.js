import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { describePosition } from '../../components/members/MemberCard';
import { Avatar } from '../../components/ui/Avatar';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { routes } from '../../navigation/routes';
import { createStyles, spacing } from '../../theme';

const INDENT_WIDTH = 20;
// Deeper levels share the last indent, which leaves the text most of the row.
const MAX_INDENT_FRACTION = 0.21;

export const getMemberTitle = (member) =>
  member.status === 'invited' ? member.email : member.displayName;

function getBadge(member) {
  if (member.status === 'invited') return <Pill label="Invited" tone="warning" />;
  return member.isAdmin ? <Pill {...describePosition(member)} /> : null;
}

/** A member with `depth` is a row of the reporting tree, and `onToggle` folds its reports. */
export function DirectoryRow({ member, subtitle, isCollapsed, onToggle }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const title = getMemberTitle(member);
  const indentWidth = Math.min((member.depth ?? 0) * INDENT_WIDTH, width * MAX_INDENT_FRACTION);
  const leading = (
    <View style={styles.leading}>
      {indentWidth > 0 ? (
        <View style={[styles.indent, { width: indentWidth }]}>
          <Icon color="accentBorder" name="subdirectory-arrow-right" size={16} />
        </View>
      ) : null}
      <Avatar icon={member.status === 'invited' ? 'email-outline' : undefined} person={member} />
    </View>
  );
  return (
    <ListRow
      badge={getBadge(member)}
      leading={leading}
      onPress={() => router.push(routes.member(member.id))}
      subtitle={subtitle}
      title={title}
      trailing={
        member.reportCount > 0 ? (
          <IconButton
            aria-expanded={!isCollapsed}
            color="textSecondary"
            icon={isCollapsed ? 'chevron-down' : 'chevron-up'}
            label={`${isCollapsed ? 'Show' : 'Hide'} the reports of ${title}`}
            onPress={onToggle}
          />
        ) : null
      }
    />
  );
}

const useStyles = createStyles(() => ({
  leading: { alignItems: 'center', flexDirection: 'row' },
  indent: { alignItems: 'flex-end', paddingRight: spacing.tight },
}));
