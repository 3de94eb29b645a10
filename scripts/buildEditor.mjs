// Bundles src/editor/page into one HTML string, which the app loads into a WebView.
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const editorDirectory = new URL('../src/editor/', import.meta.url);
const outputDirectory = new URL('generated/', editorDirectory);

async function bundleFile(fileName) {
  const result = await build({
    entryPoints: [fileURLToPath(new URL(`page/${fileName}`, editorDirectory))],
    bundle: true,
    minify: true,
    write: false,
    legalComments: 'none',
    loader: { '.ttf': 'dataurl' },
    target: ['safari16', 'chrome100'],
  });
  return result.outputFiles[0].text;
}

const [script, pageStyles, contentStyles] = await Promise.all(
  ['main.js', 'page.css', 'content.css'].map(bundleFile),
);

// Only the bundled script runs, and the page can make no request.
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  "style-src 'unsafe-inline'",
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const pageHtml = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${contentStyles}</style>
<style>${pageStyles}</style>
</head>
<body><main></main><script>${script}</script></body>
</html>`;

await mkdir(outputDirectory, { recursive: true });
await writeFile(
  new URL('editorPage.js', outputDirectory),
  `export const EDITOR_PAGE_HTML = ${JSON.stringify(pageHtml)};
export const CONTENT_STYLES = ${JSON.stringify(contentStyles)};
`,
);
