import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useColors } from '../../theme';

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, color = 'textSecondary', style }) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      color={colors[color]}
      name={name}
      size={size}
      style={style}
    />
  );
}
