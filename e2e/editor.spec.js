import { getSchema } from '@tiptap/core';

import { schemaExtensions } from '../src/editor/page/extensions';
import {
  findEditor,
  findReader,
  pasteHtml,
  pressToolbarButton,
  saveEdit,
  typeAtEnd,
} from './support/documents';
import { expect, findButton, findText, test } from './support/fixtures';

// Markup for every node and mark of the editor's schema, by name.
const SAMPLES = {
  heading: [1, 2, 3, 4, 5, 6].map((level) => `<h${level}>Level ${level}</h${level}>`).join(''),
  paragraph: '<p>R&amp;D &lt;team&gt; 合同 👍</p>',
  hardBreak: '<p>One<br>Two</p>',
  bold: '<p><strong>Bold</strong></p>',
  italic: '<p><em>Italic</em></p>',
  underline: '<p><u>Underline</u></p>',
  strike: '<p><s>Strike</s></p>',
  code: '<p><code>Code</code></p>',
  link: '<p><a href="https://example.com/?a=1&amp;b=2">Web</a> <a href="tel:+3110">Call</a></p>',
  blockquote: '<blockquote><p>Quote</p></blockquote>',
  codeBlock: '<pre><code>first\n  second</code></pre>',
  horizontalRule: '<hr>',
  bulletList: '<ul><li><p>Bullet</p></li></ul>',
  orderedList: '<ol start="3" type="a"><li><p>Third</p></li></ol>',
  listItem: '<ul><li><p>Outer</p><ol><li><p>Inner</p></li></ol></li></ul>',
  taskList:
    '<ul data-type="taskList"><li data-type="taskItem" data-checked="false"><p>Open</p></li></ul>',
  table: '<table><tbody><tr><td><p>Cell</p></td></tr></tbody></table>',
  taskItem:
    '<ul data-type="taskList"><li data-type="taskItem" data-checked="true"><p>Done</p></li></ul>',
  tableHeader: '<table><tbody><tr><th><p>Header</p></th></tr></tbody></table>',
  tableRow:
    '<table><tbody><tr><td rowspan="2"><p>A</p></td><td><p>B</p></td></tr><tr><td><p>C</p></td></tr></tbody></table>',
  tableCell:
    '<table><tbody><tr><td colspan="2"><p>A</p></td></tr><tr><td><p>B</p></td><td><p>C</p></td></tr></tbody></table>',
};

async function openEditor({ owner, openApp }, html, contextOptions) {
  const document = await owner.createDocument('Terms', html);
  const page = await openApp(owner, `/documents/${document.id}`, contextOptions);
  await findButton(page, 'Edit').click();
  await expect(findEditor(page)).toBeVisible();
  return { document, page };
}

/** Saves, and returns the stored HTML without the attribute that the sanitizer adds to links. */
async function saveAndReadBack(page, owner, document) {
  await saveEdit(page);
  await expect(findText(page, 'Saved as v2')).toBeVisible();
  const { contentHtml } = await owner.get(`/documents/${document.id}`);
  return contentHtml.replaceAll(' rel="noopener noreferrer nofollow"', '');
}

test('a new document is written and saved', async ({ owner, openApp }) => {
  const page = await openApp(owner, `/documents/new?folderId=${owner.rootId}`);

  await page.getByLabel('Title').fill('Travel policy');
  await typeAtEnd(page, 'Book trains early.');
  await findButton(page, 'Save').click();
  await findButton(page, 'Create document').click();

  await expect(page.getByRole('heading', { name: 'Travel policy' })).toBeVisible();
  await expect(findReader(page)).toHaveText('Book trains early.');
});

test('an edit is saved with its change note', async ({ owner, openApp }) => {
  const { page } = await openEditor({ owner, openApp }, '<p>Net 30.</p>');

  await typeAtEnd(page, ' No discount.');
  await saveEdit(page, 'Rule out discounts');

  await expect(findReader(page)).toHaveText('Net 30. No discount.');
  await findButton(page, 'Versions').click();
  await expect(findText(page, 'Rule out discounts')).toBeVisible();
});

for (const [button, expectedHtml] of [
  ['Bold', '<strong>Text</strong>'],
  ['Italic', '<em>Text</em>'],
  ['Underline', '<u>Text</u>'],
  ['Heading 2', '<h2>Text</h2>'],
  ['Bulleted list', '<ul><li><p>Text</p></li></ul>'],
  ['Numbered list', '<ol><li><p>Text</p></li></ol>'],
  ['Checklist', '<li data-type="taskItem" data-checked="false"><p>Text</p></li>'],
  ['Quote', '<blockquote><p>Text</p></blockquote>'],
  ['Table', '<table><tbody><tr><th><p>Text</p></th>'],
]) {
  test(`the ${button} button formats what is typed`, async ({ owner, openApp }) => {
    const { document, page } = await openEditor({ owner, openApp }, '<p></p>');

    await pressToolbarButton(page, button);
    await page.keyboard.type('Text');

    expect(await saveAndReadBack(page, owner, document)).toContain(expectedHtml);
  });
}

test('the selection becomes a link', async ({ owner, openApp }) => {
  const { document, page } = await openEditor({ owner, openApp }, '<p>Terms</p>');

  await findEditor(page).press('Control+a');
  await findButton(page, 'Link').click();
  await page.getByLabel('Web or email address').fill('example.com/terms');
  await findButton(page, 'Apply').click();

  expect(await saveAndReadBack(page, owner, document)).toBe(
    '<p><a href="https://example.com/terms">Terms</a></p>',
  );
});

test('the table menu adds a row', async ({ owner, openApp }) => {
  const { page } = await openEditor({ owner, openApp }, SAMPLES.table);

  await findEditor(page).getByText('Cell').click();
  await expect(findButton(page, 'Table')).toHaveAttribute('aria-selected', 'true');
  await findButton(page, 'Table').click();
  await findButton(page, 'Add row below').click();

  await expect(findEditor(page).locator('tr')).toHaveCount(2);
});

test('undo removes an edit and redo brings it back', async ({ owner, openApp }) => {
  const { page } = await openEditor({ owner, openApp }, '<p>Net</p>');
  await typeAtEnd(page, '!');

  await pressToolbarButton(page, 'Undo');
  await expect(findEditor(page)).toHaveText('Net');
  await pressToolbarButton(page, 'Redo');

  await expect(findEditor(page)).toHaveText('Net!');
});

test('every node and mark of the schema survives the sanitizer', async ({ owner, openApp }) => {
  const { nodes, marks } = getSchema(schemaExtensions);
  expect(Object.keys({ ...nodes, ...marks }).sort()).toEqual(
    ['doc', 'text', ...Object.keys(SAMPLES)].sort(),
  );
  const html = `${Object.values(SAMPLES).join('')}<p>End</p>`;
  const { document, page } = await openEditor({ owner, openApp }, '<p></p>');

  await pasteHtml(page, html);

  expect(await saveAndReadBack(page, owner, document)).toBe(html);
});

test('content pasted from Word keeps its structure and loses its scripts', async ({
  owner,
  openApp,
}) => {
  const createItem = (level, marker, text) =>
    `<p class=MsoListParagraph style='mso-list:l0 level${level} lfo1'><![if !supportLists]><span
      style='mso-list:Ignore'>${marker}<span>&nbsp;</span></span><![endif]>${text}<o:p></o:p></p>`;
  const { document, page } = await openEditor({ owner, openApp }, '<p></p>');

  await pasteHtml(
    page,
    `<style>p { color: red }</style><h1>Scope</h1><script>alert(1)</script>
    ${createItem(1, '1.', 'One')}${createItem(2, 'o', 'Detail')}${createItem(1, '2.', 'Two')}
    <p onclick="alert(1)"><b>End</b> <a href="javascript:alert(1)">here</a><img src="/x.png"></p>`,
  );

  expect(await saveAndReadBack(page, owner, document)).toBe(
    '<h1>Scope</h1><ol><li><p>One</p><ul><li><p>Detail</p></li></ul></li><li><p>Two</p></li></ol>' +
      '<p><strong>End</strong> here</p>',
  );
});

test('a conflict copies the text, reopens the latest and keeps a draft', async ({
  owner,
  openApp,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { document, page } = await openEditor({ owner, openApp }, '<p>Net 30.</p>', {
    permissions,
  });
  await typeAtEnd(page, ' Mine.');
  await findButton(page, 'Save').click();
  await owner.saveVersion(document, '<p>Net 45.</p>');

  await findButton(page, 'Save version').click();
  await expect(
    page.getByRole('alertdialog', { name: 'Someone saved a newer version' }),
  ).toBeVisible();
  await findButton(page, 'Copy my text and reopen').click();

  await expect(findEditor(page)).toHaveText('Net 45.');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Net 30. Mine.');
  await typeAtEnd(page, ' Merged.');
  await saveEdit(page);
  await findButton(page, 'Keep draft').click();
  await findButton(page, 'Open draft').click();
  await findButton(page, 'View draft').click();
  await expect(findReader(page)).toHaveText('Net 30. Mine.');
});

test('a draft survives a restart', async ({ owner, openApp }) => {
  const { page } = await openEditor({ owner, openApp }, '<p>Net 30.</p>');
  await typeAtEnd(page, ' Unsaved.');
  await findButton(page, 'Close editor').click();
  await findButton(page, 'Keep as draft').click();
  await expect(findText(page, 'You have an unsaved draft')).toBeVisible();

  await page.reload();
  await findButton(page, 'Open draft').click();

  await expect(findEditor(page)).toHaveText('Net 30. Unsaved.');
});

test('discarding on leaving keeps no draft', async ({ owner, openApp }) => {
  const { page } = await openEditor({ owner, openApp }, '<p>Net 30.</p>');
  await typeAtEnd(page, ' Unsaved.');
  await expect(findButton(page, 'Save')).toBeEnabled();

  await findButton(page, 'Close editor').click();
  await findButton(page, 'Discard changes').click();
  await findButton(page, 'Edit').click();

  await expect(findEditor(page)).toHaveText('Net 30.');
});
