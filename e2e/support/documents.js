import { expect, findButton } from './fixtures';

const findPageContent = (page, title) =>
  page
    .locator(`iframe[title="${title}"]`)
    .filter({ visible: true })
    .contentFrame()
    .locator('.tiptap');

export const findReader = (page) => findPageContent(page, 'Reader');
export const findEditor = (page) => findPageContent(page, 'Editor');

export async function typeAtEnd(page, text) {
  await findEditor(page).click();
  await page.keyboard.press('Control+End');
  await page.keyboard.type(text);
}

/** Returns once the editor has the focus again, so that typing can continue. */
export async function pressToolbarButton(page, name) {
  await findButton(page, name).click();
  await expect(findEditor(page)).toBeFocused();
}

export async function pasteHtml(page, html) {
  await findEditor(page).click();
  await findEditor(page).evaluate((element, pastedHtml) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', pastedHtml);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, html);
}

export async function saveEdit(page, note = '') {
  await findButton(page, 'Save').click();
  await page.getByLabel('Change note').fill(note);
  await findButton(page, 'Save version').click();
}

/** Selects the first occurrence of `text` that lies within one text node of the reader. */
export async function selectText(page, text) {
  await expect(findReader(page)).toContainText(text);
  await findReader(page).evaluate((element, selectedText) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (!walker.nextNode().data.includes(selectedText));
    const node = walker.currentNode;
    const start = node.data.indexOf(selectedText);
    document.getSelection().setBaseAndExtent(node, start, node, start + selectedText.length);
  }, text);
}

export async function chooseMenuAction(page, menuName, actionName) {
  await findButton(page, menuName).click();
  await page.getByRole('dialog').getByRole('button', { name: actionName, exact: true }).click();
}
