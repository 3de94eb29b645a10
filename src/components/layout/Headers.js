import { router } from 'expo-router';
import { View } from 'react-native';

import { goBack, routes } from '../../navigation/routes';
import { useMembership } from '../../stores/session';
import { createStyles, sizes, spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function HeaderText({ title, subtitle, variant }) {
  const styles = useStyles();
  return (
    <View style={styles.text}>
      {title ? (
        <Text adjustsFontSizeToFit minimumFontScale={0.75} numberOfLines={1} variant={variant}>
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text color="textSecondary" numberOfLines={1} variant="metadata">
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
  return (
    <View style={[styles.header, !onBack && styles.indented]}>
      {onBack ? <IconButton icon="arrow-left" label="Back" onPress={onBack} /> : null}
      <HeaderText subtitle={subtitle} title={title} variant={onBack ? 'heading' : 'title'} />
      {children}
      <Touchable
        aria-label="Profile"
        onPress={() => router.push(routes.profile())}
        style={styles.profile}
      >
        <Avatar person={{ id: memberId, displayName }} size={34} />
      </Touchable>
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
      <HeaderText subtitle={subtitle} title={title} variant="heading" />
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
