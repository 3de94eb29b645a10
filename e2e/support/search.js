import { findText } from './fixtures';
import { runPython } from './server';

const BUILD_PDF = `
import base64, sys
from dev.demo.sample_files import build_pdf
print(base64.b64encode(build_pdf(sys.argv[1])).decode())`;

/** A PDF with one page per text. */
export const buildPdf = (...pageTexts) =>
  Buffer.from(runPython('-c', BUILD_PDF, pageTexts.join('\n---\n')), 'base64');

export const getSearchField = (page) => page.getByRole('textbox', { name: 'Search', exact: true });

export const findHit = (page, title) => findText(page, title, { exact: true }).first();

export const findPageImage = (page, pageNumber) =>
  page.getByRole('img', { name: `Page ${pageNumber}`, exact: true });

/** Fails every request to the server from now on, also after a reload, and reports no network. */
export async function disconnectPage(page, apiUrl) {
  await page.context().route(`${apiUrl}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
}
