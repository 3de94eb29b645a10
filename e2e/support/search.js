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
export async function disconnect(page, apiUrl) {
  await page.context().route(`${apiUrl}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
}

/** Everything in the phone's database and file cache, as one string. */
export function dumpPhoneStorage(page) {
  return page.evaluate(async () => {
    // SQLite starts only once in a window, and the app has started it in this one.
    const frame = document.head.appendChild(document.createElement('iframe'));
    await new Promise((onload) => {
      const script = Object.assign(document.createElement('script'), {
        onload,
        src: '/sqlite3.js',
      });
      frame.contentDocument.head.append(script);
    });
    const { oo1 } = await frame.contentWindow.sqlite3InitModule();
    const database = new oo1.JsStorageDb('local');
    const tables = ['resource', 'cached_item', 'cached_passage', 'cached_file', 'local_value'];
    const rows = tables.map((table) => database.selectObjects(`SELECT * FROM ${table}`));
    frame.remove();
    const files = await (await caches.open('sheaf-files')).keys();
    return JSON.stringify([rows, files.map((request) => request.url)]);
  });
}
