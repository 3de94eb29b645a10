import { maxFontScales, typography } from '../../src/theme/tokens';

export const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

const LARGE_TEXT = {
  fontScale: 1.6,
  // The page does not name a text's variant, so its font size and line height identify it.
  maxScales: Object.fromEntries(
    Object.entries(maxFontScales).map(([variant, maxScale]) => [
      `${typography[variant].fontSize}px/${typography[variant].lineHeight}px`,
      maxScale,
    ]),
  ),
};

/**
 * A browser has no font scale setting, so this adds a style sheet that scales the text that a phone
 * would. Icons and tiles keep their size. The server's pages scale with the root font size.
 */
function scaleText({ fontScale, maxScales }) {
  const selector = '[dir="auto"], [dir="auto"] span, input, textarea';
  const isApp = Boolean(document.getElementById('root'));
  const rules = [...(isApp ? document.querySelectorAll(selector) : [])].map((element, index) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const isFixed = element.closest('[aria-hidden="true"]:not([dir])');
    element.dataset.textIndex = index;
    if (isFixed || /material/i.test(fontFamily)) return '';
    const scale = maxScales[`${fontSize}/${lineHeight}`] ?? fontScale;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  // The editor page reads --font-size, which the app derives from the font scale.
  rules.push(`:root { font-size: ${fontScale}rem; --font-size: 1rem !important; }`);
  // Unlike a style element, an adopted sheet is allowed by the pages' content security policies.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules.join(''));
  document.adoptedStyleSheets = [styleSheet];
  return styleSheet;
}

/** Scales the text that is on `page` now by 1.6, and returns the function that undoes it. */
export async function enlargeText(page) {
  const styleSheets = await Promise.all(
    page.frames().map((frame) => frame.evaluateHandle(scaleText, LARGE_TEXT)),
  );
  return () =>
    Promise.all(styleSheets.map((handle) => handle.evaluate((sheet) => (sheet.disabled = true))));
}
