import { findButton } from './fixtures';
import { receiveCode } from './server';

export async function signInWithCode(page, email) {
  await page.getByLabel('Work email').fill(email);
  const code = await receiveCode(email, () => findButton(page, 'Email me a code').click());
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
}

/** Runs `openPicker`, and chooses `files` ({ name, mimeType, buffer }) in the picker it opens. */
export async function chooseFiles(page, openPicker, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(files);
}
