import { findEditor, pressToolbarButton, saveEdit, typeAtEnd } from '../support/documents';
import { findButton, findText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';

async function openEditor({ owner, openApp }) {
  const liam = await owner.addMember('Liam Okafor');
  const document = await owner.createDocument(
    'Payment terms',
    '<p>Invoices are due in 30 days.</p>',
  );
  const grant = await owner.grantRole(liam, 'edit', document);
  const page = await openApp(liam, `/documents/${document.id}/edit`, {
    permissions: ['clipboard-write'],
  });
  return { document, grant, page };
}

test('a draft of a hidden document', async ({ owner, openApp }) => {
  const { grant, page } = await openEditor({ owner, openApp });
  await typeAtEnd(page, ' Late payments carry 2% interest.');
  await owner.delete(`/grants/${grant.id}`);
  await findButton(page, 'View draft').waitFor();
  await captureScreen(page, 'draft-stranded-editor');
  await page.goto('/');
  await findButton(page, 'View draft').waitFor();
  await captureScreen(page, 'draft-stranded-home');
  await findButton(page, 'View draft').click();
  await captureScreen(page, 'draft-stranded-text');
  await findButton(page, 'Discard draft').click();
  await captureScreen(page, 'draft-discard');
});

test('a stranded draft without typed text', async ({ owner, openApp }) => {
  const { grant, page } = await openEditor({ owner, openApp });
  await findEditor(page).getByText('Invoices').click();
  await pressToolbarButton(page, /^Bullet/);
  await findButton(page, 'Close editor').click();
  await findButton(page, 'Keep as draft').click();
  await owner.delete(`/grants/${grant.id}`);
  await findButton(page, 'View draft').click();
  await captureScreen(page, 'draft-stranded-no-text');
});

test('a draft after the role is lowered', async ({ owner, openApp }) => {
  const { grant, page } = await openEditor({ owner, openApp });
  await typeAtEnd(page, ' Late payments carry 2% interest.');
  await owner.patch(`/grants/${grant.id}`, { role: 'view' });
  await findButton(page, 'View draft').waitFor();
  await captureScreen(page, 'draft-view-only');
});

test('an earlier draft after a save', async ({ owner, openApp }) => {
  const { document, page } = await openEditor({ owner, openApp });
  await typeAtEnd(page, ' Late payments carry 2% interest.');
  await owner.saveVersion(document, '<p>Invoices are due in 45 days.</p>');
  await findButton(page, 'Resolve').click();
  await findButton(page, 'Copy my text and reopen').click();
  await typeAtEnd(page, ' Interest applies.');
  await saveEdit(page);
  await findText(page, 'Discard your earlier draft?').waitFor();
  await captureScreen(page, 'draft-discard-earlier');
});
