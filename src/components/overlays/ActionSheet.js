import { View } from 'react-native';

import { showError } from '../../hooks/useAction';
import { showOverlay } from '../../stores/overlays';
import { createStyles, sizes, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Sheet } from './Sheet';

function ActionSheet({ actions, onClose, ...sheetProps }) {
  const styles = useStyles();
  return (
    <Sheet isFlush {...sheetProps}>
      {actions.map((action) => (
        <Touchable
          aria-label={action.label}
          aria-selected={action.isSelected}
          key={action.label}
          onPress={() => onClose(action)}
          style={styles.action}
        >
          <Icon color={action.isDestructive ? 'error' : 'textSecondary'} name={action.icon} />
          <View style={styles.label}>
            <Text color={action.isDestructive ? 'error' : 'text'} variant="body">
              {action.label}
            </Text>
            {action.description ? (
              <Text color="textSecondary" variant="caption">
                {action.description}
              </Text>
            ) : null}
          </View>
          {action.isSelected ? <Icon color="accent" name="check" /> : null}
        </Touchable>
      ))}
    </Sheet>
  );
}

/**
 * Shows a menu, runs the chosen action and shows its error, if any. Falsy actions are skipped.
 * An action is `{ label, icon, onPress }` with optional `description`, `isSelected` and
 * `isDestructive`.
 */
export async function showActionSheet({ actions, ...sheetProps }) {
  const action = await showOverlay(ActionSheet, {
    ...sheetProps,
    actions: actions.filter(Boolean),
  });
  try {
    await action?.onPress();
  } catch (error) {
    showError(error);
  }
}

const useStyles = createStyles(() => ({
  action: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.wide,
    minHeight: sizes.control,
    paddingLeft: spacing.wide + 3,
    paddingRight: spacing.inset,
    paddingVertical: 6,
  },
  label: { flex: 1 },
}));
