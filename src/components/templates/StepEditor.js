import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { StepMarker } from '../runs/StepMarker';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';

/** One step of the builder. A missing `onMoveUp`, `onMoveDown` or `onRemove` disables its button. */
export function StepEditor({
  step,
  order,
  error,
  autoFocus,
  onChange,
  onMoveUp,
  onMoveDown,
  onRemove,
  onFocus,
  onLayout,
}) {
  const styles = useStyles();
  const buttons = [
    { icon: 'arrow-up', label: `Move step ${order} up`, onPress: onMoveUp },
    { icon: 'arrow-down', label: `Move step ${order} down`, onPress: onMoveDown },
    { icon: 'trash-can-outline', label: `Remove step ${order}`, onPress: onRemove },
  ];
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <StepMarker order={order} tone="accent" />
        </View>
        {buttons.map((button) => (
          <IconButton
            color="textSecondary"
            disabled={!button.onPress}
            key={button.icon}
            {...button}
          />
        ))}
      </View>
      <TextField
        aria-label={`Title of step ${order}`}
        autoFocus={autoFocus}
        error={error}
        label="Title"
        maxLength={120}
        onChangeText={(title) => onChange({ title })}
        onFocus={onFocus}
        placeholder="What has to be done"
        value={step.title}
      />
      <TextField
        aria-label={`Guidance for step ${order}`}
        inputStyle={styles.guidance}
        label="Guidance (optional)"
        maxLength={500}
        multiline
        onChangeText={(guidance) => onChange({ guidance })}
        onFocus={onFocus}
        placeholder="How to do it well"
        value={step.guidance}
      />
      <SwitchRow
        icon="paperclip"
        label="Needs an attachment"
        onValueChange={(needsAttachment) => onChange({ needsAttachment })}
        value={step.needsAttachment}
      />
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: spacing.gap, paddingVertical: spacing.gap },
  row: { alignItems: 'center', flexDirection: 'row', marginRight: -10 },
  fill: { flex: 1 },
  guidance: { minHeight: 64 },
}));
