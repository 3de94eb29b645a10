import { Pressable } from 'react-native';

/** A pressable that dims while it is pressed or disabled. Its role defaults to "button". */
export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      disabled={disabled}
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.5 }]}
      {...props}
    />
  );
}
