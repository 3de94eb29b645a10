import { format, isValid, parse } from 'date-fns';

import { radii, sizes, spacing, typography, useColors, useThemeName } from '../../src/theme';

export function DateTimePicker({ label, mode, value, onChange }) {
  const colors = useColors();
  const colorScheme = useThemeName();
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';

  function handleChange(event) {
    const isDate = mode === 'date';
    const dateText = isDate ? event.target.value : format(value, 'yyyy-MM-dd');
    const timeText = isDate ? format(value, 'HH:mm') : event.target.value;
    const date = parse(`${dateText} ${timeText}`, 'yyyy-MM-dd HH:mm', value);
    if (isValid(date)) onChange(date);
  }

  return (
    <input
      aria-label={label}
      onChange={handleChange}
      style={{
        background: colors.surfaceInset,
        border: 0,
        borderRadius: radii.pill,
        color: colors.text,
        colorScheme,
        font: `${typography.row.fontSize}px Roboto, system-ui`,
        height: sizes.touchTarget,
        padding: `0 ${spacing.gap}px`,
      }}
      type={mode}
      value={format(value, pattern)}
    />
  );
}
