import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chip, ChipRow } from './Chip';

/**
 * One choice among `options`, in a line that keeps the selected chip in view when it is mounted.
 * @param {{ options: { value: string | null, label: string }[] }} props
 */
export function FilterChips({ options, value, onChange }) {
  const scrollRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();

  function revealChip({ nativeEvent: { layout } }) {
    if (layout.x + layout.width <= windowWidth) return;
    scrollRef.current?.scrollTo({
      x: layout.x + (layout.width - windowWidth) / 2,
      animated: false,
    });
  }

  return (
    <ChipRow scrollRef={scrollRef}>
      {options.map((option) => (
        <Chip
          isSelected={option.value === value}
          key={option.value}
          label={option.label}
          onLayout={(event) => option.value === value && revealChip(event)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
