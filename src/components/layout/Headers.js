import { router } from 'expo-router';
import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { goBack, routes } from '../../navigation/routes';
import { useMembership } from '../../stores/session';
import { createStyles, sizes, spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// The longest titles that fit at full size. A tab's header has more buttons.
const MAX_TITLE_LENGTHS = { tab: 16, detail: 20 };

/** Outside a tab's first screen, a title that has little room is set smaller and can wrap. */
function HeaderText({ title, subtitle, isTabRoot, maxLength }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isCompact = !isTabRoot && (isNarrow || title?.length > maxLength);
  const fullSizeVariant = isTabRoot ? 'title' : 'heading';
  return (
    <View style={styles.text}>
      {title ? (
        <Text
          adjustsFontSizeToFit={!isCompact}
          minimumFontScale={0.75}
          numberOfLines={isCompact ? 2 : 1}
          variant={isCompact ? 'barTitle' : fullSizeVariant}
        >
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text color="textSecondary" numberOfLines={1} variant="barSubtitle">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

/** The header of a tab. `children` are its icon buttons, before the avatar that opens Profile. */
export function TabHeader({ title, subtitle, onBack, children }) {
  const styles = useStyles();
  const { memberId, displayName } = useMembership();
  // On a narrow screen, the back button takes the avatar's room.
  const hasAvatar = !(useIsNarrow() && onBack);
  return (
    <View style={[styles.header, !onBack && styles.indented]}>
      {onBack ? <IconButton icon="arrow-left" label="Back" onPress={onBack} /> : null}
      <HeaderText
        isTabRoot={!onBack}
        maxLength={MAX_TITLE_LENGTHS.tab}
        subtitle={subtitle}
        title={title}
      />
      {children}
      {hasAvatar ? (
        <Touchable
          aria-label="Profile"
          onPress={() => router.push(routes.profile())}
          style={styles.profile}
        >
          <Avatar person={{ id: memberId, displayName }} size={34} />
        </Touchable>
      ) : null}
    </View>
  );
}

/** The header of a detail screen. `children` are its icon buttons. */
export function DetailHeader({
  title,
  subtitle,
  backIcon = 'arrow-left',
  backLabel = 'Back',
  onBack = goBack,
  children,
}) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton icon={backIcon} label={backLabel} onPress={onBack} />
      <HeaderText maxLength={MAX_TITLE_LENGTHS.detail} subtitle={subtitle} title={title} />
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.header,
    paddingLeft: spacing.tight,
    paddingRight: spacing.gap,
    paddingVertical: spacing.tight,
  },
  indented: { paddingLeft: spacing.gutter + spacing.tight },
  text: { flex: 1 },
  profile: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
}));
