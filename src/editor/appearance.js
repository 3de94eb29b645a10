import { colorSchemes, radii, typography } from '../theme/tokens';

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

/** The theme's tokens, as the variables that the page's style sheets read. */
export function getCssVariables(themeName, fontScale) {
  const { fontSize, lineHeight } = typography.body;
  const colors = Object.entries(colorSchemes[themeName]);
  return {
    ...Object.fromEntries(colors.map(([name, value]) => [`--${toKebabCase(name)}`, value])),
    '--color-scheme': themeName,
    '--font-size': `${fontSize * fontScale}px`,
    '--line-height': String(lineHeight / fontSize),
    '--radius': `${radii.pill}px`,
    '--mark-radius': `${radii.mark}px`,
  };
}
