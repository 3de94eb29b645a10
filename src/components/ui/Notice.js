import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles, radii, sizes, spacing, tones, useColors } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted strip with a message and an optional `action` ({ label, onPress }). */
export function Notice({ icon, tone = 'accent', action, children, style }) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone];
  useAnnouncement(tone === 'error' && typeof children === 'string' ? children : null);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      {icon ? <Icon color={foreground} name={icon} size={20} /> : null}
      <Text
        color={tone === 'accent' ? 'text' : foreground}
        style={styles.message}
        variant="caption"
      >
        {children}
      </Text>
      {action ? <Button style={styles.action} variant="text" {...action} /> : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  notice: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.inset,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { marginRight: -spacing.gap, maxWidth: '45%' },
}));
