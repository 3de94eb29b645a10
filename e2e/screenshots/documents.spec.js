import {
  chooseMenuAction,
  findEditor,
  findReader,
  selectText,
  typeAtEnd,
} from '../support/documents';
import { expect, findButton, findText, test } from '../support/fixtures';
import { captureScreen, loadDemo } from '../support/gallery';
import { chooseFiles } from '../support/steps';

const OLD_HTML = `<h3>1. Parties</h3><p>This agreement is between Acme and Northwind.</p>
<h3>2. Delivery</h3><p>The supplier delivers to the Antwerp warehouse within 10 working days of each order.</p>
<h3>3. Payment</h3><p>Invoices are due 30 days after receipt.</p>
<p>Prices are fixed until 31 December 2027, except for:</p><ul><li><p>changes in import duty</p></li></ul>
<h3>4. Prices</h3><table><tr><th>Item</th><th>Price</th></tr><tr><td>Pallet</td><td>€240</td></tr></table>
<h3>5. Termination</h3><p>Either party may end this agreement with 90 days’ <a href="https://example.com/notice">written notice</a>.</p>
<ul data-type="taskList"><li data-type="taskItem" data-checked="false"><p>Signed by Northwind</p></li></ul>
<blockquote><p>Dutch law governs this agreement.</p></blockquote>`;
const NEW_HTML = OLD_HTML.replace('Antwerp', 'Rotterdam')
  .replace(
    '30 days after receipt.',
    '45 days after delivery. Late payment carries interest at 4% a year.',
  )
  .replace('duty</p></li>', 'duty</p></li><li><p>fuel surcharges above 5%</p></li>');
const FINAL_HTML = NEW_HTML.replace('/notice', '/notices').replace('"false"', '"true"');
const LONG_TITLE =
  'Framework agreement for the supply, storage and onward delivery of packaging materials to all European sites, 2027–2030';

/** A document that `owner` read at v1, which is now at v3, in approval and commented on. */
async function createAgreement(owner) {
  const priya = await owner.addMember('Priya Shah');
  const noah = await owner.addMember('Noah Weber');
  const document = await owner.createDocument('Supply agreement 2027', OLD_HTML);
  const path = `/documents/${document.id}`;
  await owner.grantRole(priya, 'edit', document);
  await owner.grantRole(noah, 'view', document);
  await priya.saveVersion(
    document,
    NEW_HTML,
    'Move delivery to Rotterdam and extend the payment term',
  );
  await priya.saveVersion(document, FINAL_HTML);
  await noah.post(`${path}/comments`, { body: 'Too long?', anchorText: '45 days after delivery' });
  const approval = await owner.post(`${path}/approvals`, { approverIds: [priya.id, noah.id] });
  await noah.post(`/approvals/${approval.id}/decisions`, { decision: 'approve' });
  return { document, path, priya };
}

test('document view', async ({ owner, openApp }) => {
  const { path } = await createAgreement(owner);
  const page = await openApp(owner, path);
  await expect(findReader(page)).toContainText('Rotterdam');
  await captureScreen(page, 'document');

  await findButton(page, 'More actions').click();
  await captureScreen(page, 'document-menu');
  await findButton(page, 'Find in document').click();
  await page.getByRole('textbox', { name: 'Find in document' }).fill('deliver');
  await captureScreen(page, 'document-find');
  await findButton(page, 'Done').click();

  await findButton(page, 'Share').click();
  await captureScreen(page, 'document-share-menu');
  await findButton(page, 'Close').click();
  await selectText(page, '10 working days');
  await captureScreen(page, 'document-selection');

  await page.goto(`${path}?version=1`);
  await expect(findReader(page)).toContainText('Antwerp');
  await captureScreen(page, 'document-older-version');
  await page.context().setOffline(true);
  await captureScreen(page, 'document-offline');
});

test('document view with a long title', async ({ owner, openApp }) => {
  const { path } = await createAgreement(owner);
  await owner.patch(path, { title: LONG_TITLE });
  const page = await openApp(owner, path);
  await expect(findReader(page)).toContainText('Rotterdam');
  await captureScreen(page, 'document-long-title');
});

test('versions and compare', async ({ owner, openApp }) => {
  const { path } = await createAgreement(owner);
  const page = await openApp(owner, `${path}/versions`);
  await findButton(page, 'Compare two versions').waitFor();
  await captureScreen(page, 'versions');
  await findButton(page, 'Compare two versions').click();
  await page.getByRole('checkbox', { name: /^v1/ }).click();
  await page.getByRole('checkbox', { name: /^v3/ }).check();
  await captureScreen(page, 'versions-picking');

  await findButton(page, 'Compare v1 → v3').click();
  await findButton(page, 'Next change').waitFor();
  await captureScreen(page, 'compare');
  await findButton(page, 'Next change').click();
  await captureScreen(page, 'compare-next-change');
  await findButton(page, 'From v1').click();
  await captureScreen(page, 'compare-picker');
  await page.getByRole('radio', { name: /^v2/ }).click();
  await captureScreen(page, 'compare-formatting');
  await page.goto(`${path}/compare?from=3&to=3`);
  await findText(page, 'Same version').waitFor();
  await captureScreen(page, 'compare-same-version');
});

test('editor', async ({ owner, openApp }) => {
  const { document, path, priya } = await createAgreement(owner);
  const page = await openApp(owner, `${path}/edit`, { permissions: ['clipboard-write'] });
  await typeAtEnd(page, 'Signed in Rotterdam.');
  await captureScreen(page, 'editor');
  await findButton(page, 'Close editor').click();
  await captureScreen(page, 'editor-leave');
  await findButton(page, 'Keep editing').click();

  await findButton(page, 'Save').click();
  await findText(page, 'Saving cancels').waitFor();
  await captureScreen(page, 'editor-save');
  await priya.saveVersion(document, NEW_HTML);
  await findButton(page, 'Save version').click();
  await findButton(page, 'Not now').waitFor();
  await captureScreen(page, 'editor-conflict');
  await findButton(page, 'Copy my text and reopen').click();
  await findButton(page, 'View draft').click();
  await captureScreen(page, 'editor-conflicting-draft');
  await findButton(page, 'Close').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'editor-offline');
  await page.context().setOffline(false);

  await page.goto(`/documents/new?folderId=${owner.rootId}`);
  await findEditor(page).waitFor();
  await captureScreen(page, 'editor-new');
});

test('file', async ({ owner, openApp }) => {
  const document = await owner.uploadDocument('delivery-terms.txt', 'Deliver within 10 days.');
  const path = `/documents/${document.id}`;
  await owner.patch(path, { title: LONG_TITLE });
  const page = await openApp(owner, path);
  const buffer = Buffer.from('Deliver within 5 working days.');
  await chooseFiles(page, () => findButton(page, 'Replace').click(), [
    { name: 'delivery-terms-2.txt', mimeType: 'text/plain', buffer },
  ]);
  await captureScreen(page, 'document-replace-file');
  await findButton(page, 'Upload and save').click();
  await expect
    .poll(
      async () => (await owner.get(`${path}/diff?from=1&to=2`).catch(() => null))?.canCompareText,
    )
    .toBe(true);

  await page.reload();
  await expect(findReader(page)).toContainText('Deliver');
  await captureScreen(page, 'document-file');
  await page.goto(`${path}/compare`);
  await findButton(page, 'Compare text').waitFor();
  await captureScreen(page, 'compare-files');
});

test('text of a PDF', async ({ openApp }) => {
  const { people, documents } = loadDemo();
  const page = await openApp(people.maya, `/documents/${documents['Framework contract'].id}`);
  await page.getByRole('img', { name: 'Page 1', exact: true }).waitFor();
  await captureScreen(page, 'document-pdf');
  await chooseMenuAction(page, 'More actions', 'Select text to comment');
  await findReader(page).waitFor();
  await captureScreen(page, 'document-pdf-text');
});

test('links and fixed address', async ({ owner, openApp }) => {
  const contract = await owner.createDocument('Supply agreement 2027');
  const policy = await owner.createDocument(LONG_TITLE);
  await owner.uploadDocument('Price list.csv', 'Pallet,240');
  const page = await openApp(owner, `/documents/${contract.id}/links`);
  await findButton(page, 'Link a document').waitFor();
  await captureScreen(page, 'links-empty');
  await findButton(page, 'Link a document').click();
  await captureScreen(page, 'links-picker');
  await owner.post(`/documents/${policy.id}/links`, { documentId: contract.id });
  await findButton(page, 'Price list.csv').click();
  await findText(page, 'Links to').waitFor();
  await captureScreen(page, 'links');

  await page.goto(`/documents/link?folderId=${owner.rootId}`);
  await findButton(page, contract.title).click();
  await captureScreen(page, 'link-documents');
  await page.goto('/d/unknownslug2');
  await findButton(page, 'Ask for access').waitFor();
  await captureScreen(page, 'address-no-access');
});
