import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ value, onChangeText, ...props }) {
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      icon="magnify"
      isLabelHidden
      onChangeText={onChangeText}
      returnKeyType="search"
      trailing={
        value ? (
          <IconButton
            color="textSecondary"
            icon="close-circle"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      value={value}
      {...props}
    />
  );
}
