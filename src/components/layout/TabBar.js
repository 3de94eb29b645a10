import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnreadCount } from '../../hooks/useUnreadCount';
import { useMembership } from '../../stores/session';
import { createStyles, radii, shadows, sizes, spacing } from '../../theme';
import { playSelectionHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const TABS = [
  { name: 'index', label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  { name: 'folders', label: 'Documents', icon: 'folder-outline', selectedIcon: 'folder' },
  { name: 'search', label: 'Search', icon: 'magnify', selectedIcon: 'magnify' },
  { name: 'reminders', label: 'Reminders', icon: 'bell-outline', selectedIcon: 'bell' },
  {
    name: 'templates',
    label: 'Templates',
    icon: 'clipboard-check-outline',
    selectedIcon: 'clipboard-check',
    isStaffOnly: true,
  },
];

/** The distance from the bottom of the screen to the bottom of the bar. */
export const useTabBarOffset = () => Math.max(useSafeAreaInsets().bottom, spacing.gap);

function Tab({ tab, isSelected, badgeCount, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${tab.label}, ${badgeCount} unread` : tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      role="tab"
      style={[styles.tab, isSelected && styles.selected]}
    >
      <View>
        <Icon color={color} name={isSelected ? tab.selectedIcon : tab.icon} size={24} />
        {badgeCount > 0 ? (
          <View style={styles.badge}>
            <Text allowFontScaling={false} color="onPrimary" isBold variant="tab">
              {badgeCount > 99 ? '99+' : badgeCount}
            </Text>
          </View>
        ) : null}
      </View>
      <Text adjustsFontSizeToFit color={color} isBold numberOfLines={1} variant="tab">
        {tab.label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const isStaff = useMembership().kind === 'staff';
  const unreadCount = useUnreadCount();
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;

  function selectTab(name) {
    const route = state.routes.find((candidate) => candidate.name === name);
    playSelectionHaptic();
    // The stack of the selected tab listens to tabPress, and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (state.routes[state.index] !== route) navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {TABS.filter((tab) => isStaff || !tab.isStaffOnly).map((tab) => (
        <Tab
          badgeCount={tab.name === 'index' ? unreadCount : 0}
          isSelected={state.routes[state.index].name === tab.name}
          key={tab.name}
          onPress={() => selectTab(tab.name)}
          tab={tab}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.round,
    borderWidth: 1,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    height: sizes.tabBar,
    left: 10,
    padding: 3,
    position: 'absolute',
    right: 10,
  },
  tab: {
    alignItems: 'center',
    borderRadius: radii.round,
    flexGrow: 1,
    flexShrink: 1,
    gap: 1,
    justifyContent: 'center',
    minWidth: 48,
    paddingHorizontal: 2,
  },
  selected: { backgroundColor: colors.accentSoft },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.badge,
    borderRadius: radii.round,
    left: 17,
    minWidth: 17,
    paddingHorizontal: spacing.tight,
    paddingVertical: 1.5,
    position: 'absolute',
    top: -4,
  },
}));
