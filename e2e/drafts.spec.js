import { readPhoneStorage } from './support/company';
import {
  findEditor,
  findReader,
  pressToolbarButton,
  saveEdit,
  typeAtEnd,
} from './support/documents';
import { expect, findButton, findText, test } from './support/fixtures';

const LINK = '<a href="https://example.com/dataroom" rel="noopener noreferrer nofollow">Annex</a>';
const BASE_HTML = `<h2>Valuation</h2><p>Obsolete</p><p>${LINK}</p><p>Zeppelin costs millions.</p>`;
const BASE_WORDS = ['Valuation', 'Obsolete', 'Annex', 'dataroom', 'Zeppelin', 'millions'];

async function selectLine(page, text) {
  await findEditor(page).getByText(text).click({ clickCount: 3 });
  await expect
    .poll(() => findEditor(page).evaluate((element) => element.editor.state.selection.empty))
    .toBe(false);
}

/** Has Liam format, delete and type text, and leaves him in the editor. */
async function editDocument({ owner, openApp }) {
  const liam = await owner.addMember('Liam Okafor');
  const document = await owner.createDocument('Terms', BASE_HTML);
  const grant = await owner.grantRole(liam, 'edit', document);
  const page = await openApp(liam, `/documents/${document.id}/edit`);
  await selectLine(page, 'Valuation');
  await pressToolbarButton(page, 'Italic');
  await selectLine(page, 'Obsolete');
  await page.keyboard.press('Backspace');
  await typeAtEnd(page, ' Too much');
  await findEditor(page).blur();
  return { liam, document, grant, page };
}

async function keepAsDraft(page) {
  await findButton(page, 'Close editor').click();
  await findButton(page, 'Keep as draft').click();
}

async function expectWholeEditSaved(page, owner, document) {
  await expect(findText(page, 'You’re continuing your unsaved draft.')).toBeVisible();
  await saveEdit(page);
  await expect(findText(page, 'Saved as v2')).toBeVisible();
  expect((await owner.get(`/documents/${document.id}`)).contentHtml).toBe(
    `<h2><em>Valuation</em></h2><p></p><p>${LINK}</p><p>Zeppelin costs millions. Too much</p>`,
  );
}

test('Home offers only the typed text after access is revoked', async ({ owner, openApp }) => {
  const { grant, page } = await editDocument({ owner, openApp });
  await keepAsDraft(page);

  await owner.delete(`/grants/${grant.id}`);
  await findButton(page, 'View draft').click();

  await expect(findReader(page)).toHaveText('… Too much');
});

test("the phone holds none of a trashed document's text", async ({ owner, openApp }) => {
  const { document, page } = await editDocument({ owner, openApp });

  await owner.delete(`/documents/${document.id}`);
  await expect(findButton(page, 'View draft')).toBeVisible();

  await expect
    .poll(async () => {
      const storage = await readPhoneStorage(page);
      return [...BASE_WORDS, 'Too much'].filter((text) => storage.includes(text));
    })
    .toEqual(['Too much']);
});

test('the open editor gets its draft back from the trash', async ({ owner, openApp }) => {
  const { document, page } = await editDocument({ owner, openApp });
  await owner.delete(`/documents/${document.id}`);
  await expect(findButton(page, 'View draft')).toBeVisible();

  await owner.post(`/documents/${document.id}/restore`, {});

  await expectWholeEditSaved(page, owner, document);
});

test('a draft comes back with a new grant after a restart', async ({ owner, openApp }) => {
  const { liam, document, grant, page } = await editDocument({ owner, openApp });
  await keepAsDraft(page);
  await owner.delete(`/grants/${grant.id}`);
  await expect(findButton(page, 'View draft')).toBeVisible();
  await page.goto('about:blank');

  await owner.grantRole(liam, 'edit', document);
  await page.goto(`/documents/${document.id}`);
  await findButton(page, 'Open draft').click();

  await expectWholeEditSaved(page, owner, document);
});

test('Go back in the editor skips the screen of its trashed document', async ({
  owner,
  openApp,
}) => {
  const document = await owner.createDocument('Terms', BASE_HTML);
  const page = await openApp(owner, '/folders');
  await findText(page, 'Terms', { exact: true }).click();
  await findButton(page, 'Edit').click();
  await expect(findEditor(page)).toBeVisible();
  await owner.delete(`/documents/${document.id}`);

  await findButton(page, 'Go back').click();

  await expect(page.getByRole('heading', { name: 'Documents', exact: true })).toBeVisible();
});
