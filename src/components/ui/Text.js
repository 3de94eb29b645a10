import { createContext, use } from 'react';
import { Text as NativeText } from 'react-native';

import { maxFontScales, typography, useColors } from '../../theme';

const HEADING_VARIANTS = ['title', 'heading', 'subheading', 'barTitle'];
const NestingContext = createContext(false);

/**
 * `variant` is a key of `typography`, and `color` a color name. Text inside other text inherits
 * both unless it sets them.
 */
export function Text({ variant, color, isBold, style, children, ...props }) {
  const colors = useColors();
  const isNested = use(NestingContext);
  const colorName = color ?? (isNested ? null : 'text');
  const isHeading = HEADING_VARIANTS.includes(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      role={isHeading && !isNested ? 'heading' : undefined}
      style={[
        typography[variant ?? (isNested ? null : 'row')],
        colorName && { color: colors[colorName] },
        isBold && { fontWeight: '600' },
        style,
      ]}
      {...props}
    >
      <NestingContext value>{children}</NestingContext>
    </NativeText>
  );
}
