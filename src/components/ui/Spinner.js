import { ActivityIndicator } from 'react-native-paper';

import { useColors } from '../../theme';

export function Spinner({ color = 'accent', size = 20, style }) {
  const colors = useColors();
  return <ActivityIndicator aria-label="Loading" color={colors[color]} size={size} style={style} />;
}
