import { Icon } from './Icon';

/** The state of a selectable row, which itself carries `aria-checked`. */
export function Checkmark({ isChecked }) {
  return (
    <Icon
      color={isChecked ? 'accent' : 'textSecondary'}
      name={isChecked ? 'check-circle' : 'circle-outline'}
      size={24}
    />
  );
}
