import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStyles, radii, sizes, spacing, tones, useColors } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A tinted strip with a message and an optional `action` ({ label, onPress }), which moves under the
 * message on a narrow screen or with large text.
 */
export function Notice({ icon, tone = 'accent', action, children, style }) {
  const styles = useStyles();
  const colors = useColors();
  const isStacked = useIsNarrow() && Boolean(action);
  const { foreground, background } = tones[tone];
  useAnnouncement(tone === 'error' && typeof children === 'string' ? children : null);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      {icon ? <Icon color={foreground} name={icon} size={20} /> : null}
      <View style={isStacked ? styles.column : styles.row}>
        <Text
          color={tone === 'accent' ? 'text' : foreground}
          style={isStacked ? styles.stackedMessage : styles.message}
          variant="caption"
        >
          {children}
        </Text>
        {action ? (
          <Button
            style={isStacked ? styles.stackedAction : styles.action}
            variant="text"
            {...action}
          />
        ) : null}
      </View>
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
  row: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
  stackedMessage: { paddingTop: 10 },
  stackedAction: { alignSelf: 'flex-start', marginLeft: -spacing.gap, marginTop: -spacing.tight },
  message: { flex: 1, paddingVertical: 10 },
  action: { marginRight: -spacing.gap, maxWidth: '45%' },
}));
