import { getCssVariables } from './appearance';
import { CONTENT_STYLES } from './generated/editorPage';

const PRINT_FONT_SCALE = 0.85;
// The page draws checkboxes with a script, which a printed document does not have.
const PRINT_STYLES = `
  @page { margin: 18mm; }
  header { margin-bottom: 1.5em; padding-bottom: 0.5em; border-bottom: 1px solid var(--border); }
  header p { color: var(--text-secondary); }
  tr { break-inside: avoid; }
  [data-type='taskItem'] { position: relative; padding-inline-start: 1.5em; }
  [data-type='taskItem']::before { position: absolute; inset-inline-start: 0; content: '☐'; }
  [data-checked='true']::before { content: '☑'; }
`;

const escapeHtml = (text) => text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

/** A standalone page for expo-print. `contentHtml` has been sanitized by the server. */
export function buildPrintHtml({ title, subtitle, contentHtml }) {
  const variables = Object.entries(getCssVariables('light', PRINT_FONT_SCALE))
    .map(([name, value]) => `${name}: ${value};`)
    .join('');
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<title>${escapeHtml(title)}</title>
<style>:root { ${variables} }${CONTENT_STYLES}${PRINT_STYLES}</style>
</head>
<body>
<header><h1>${escapeHtml(title)}</h1><p>${escapeHtml(subtitle)}</p></header>
${contentHtml}
</body>
</html>`;
}
