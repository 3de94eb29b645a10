import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { getOpenerLimitError, MAX_OPENERS } from './shareRules';

/** `value` is the text of the field, which can be invalid while the user types. */
export function OpenerLimitField({ value, minimum = 1, hint, onChange }) {
  const count = Number(value) || 0;
  const changeBy = (step) =>
    onChange(String(Math.min(MAX_OPENERS, Math.max(minimum, count + step))));

  return (
    <TextField
      error={getOpenerLimitError(value, minimum)}
      hint={hint}
      inputMode="numeric"
      label="Opener devices"
      maxLength={3}
      onChangeText={onChange}
      selectTextOnFocus
      trailing={
        <>
          <IconButton
            color="accent"
            disabled={count <= minimum}
            icon="minus"
            label="Fewer devices"
            onPress={() => changeBy(-1)}
          />
          <IconButton
            color="accent"
            disabled={count >= MAX_OPENERS}
            icon="plus"
            label="More devices"
            onPress={() => changeBy(1)}
          />
        </>
      }
      value={value}
    />
  );
}
