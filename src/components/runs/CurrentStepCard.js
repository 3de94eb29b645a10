import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { AttachmentField } from './AttachmentField';
import { StepMarker } from './StepMarker';

const MAX_NOTE_LENGTH = 1000;
const COUNTER_START_LENGTH = 900;

/** `form` is the result of `useStepForm`. */
export function CurrentStepCard({ form, onFocus, onLayout }) {
  const styles = useStyles();
  const { step, note, isLocked } = form;
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <View style={styles.heading}>
        <StepMarker order={step.order} tone="accent" />
        <Text style={styles.title} variant="subheading">
          {step.title}
        </Text>
      </View>
      {step.guidance ? <Text color="textSecondary">{step.guidance}</Text> : null}
      <TextField
        hint={note.length >= COUNTER_START_LENGTH && `${note.length} of ${MAX_NOTE_LENGTH}`}
        inputStyle={styles.note}
        isLabelHidden
        label="Note"
        maxLength={MAX_NOTE_LENGTH}
        multiline
        onChangeText={form.setNote}
        onFocus={onFocus}
        placeholder="Note what you did (required)"
        readOnly={isLocked}
        value={note}
      />
      <AttachmentField
        disabled={isLocked}
        file={form.file}
        isRequired={step.needsAttachment}
        onAttach={form.attachFile}
        onRemove={form.removeFile}
        upload={form.upload}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderColor: colors.accentBorder, borderWidth: 2, padding: spacing.gutter },
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.gutter },
  title: { flex: 1 },
  note: { maxHeight: 160 },
}));
