import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import { useAction } from '../../hooks/useAction';
import { confirmDiscard } from '../../hooks/useUnsavedGuard';
import { showOverlay } from '../../stores/overlays';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { Sheet } from './Sheet';

function TextPromptSheet({
  title,
  subtitle,
  submitLabel,
  initialValue = '',
  isOptional,
  onSubmit,
  onClose,
  ...fieldProps
}) {
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState(null);
  const canSubmit = isOptional || value.trim() !== '';
  const [submitValue, isBusy] = useAction(
    async () => {
      if (!canSubmit) return;
      const result = await onSubmit(value.trim());
      onClose(result ?? true);
    },
    (failure) => setError(getErrorMessage(failure)),
  );

  return (
    <Sheet
      confirmDismiss={value === initialValue ? undefined : confirmDiscard}
      footer={
        <Button disabled={!canSubmit} isBusy={isBusy} label={submitLabel} onPress={submitValue} />
      }
      subtitle={subtitle}
      title={title}
    >
      <TextField
        autoFocus
        error={error}
        onChangeText={setValue}
        onSubmitEditing={fieldProps.multiline ? undefined : submitValue}
        selectTextOnFocus={!fieldProps.multiline}
        value={value}
        {...fieldProps}
      />
    </Sheet>
  );
}

/**
 * Asks for one text, and stays open with the error if `onSubmit(text)` fails. Options other than
 * those of the sheet go to its `TextField`. Resolves to undefined if the user dismisses it.
 */
export const promptForText = (options) => showOverlay(TextPromptSheet, options);
