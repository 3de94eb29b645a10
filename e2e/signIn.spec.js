import { createEmailAddress } from './support/ApiUser';
import { expect, findButton, findText, test } from './support/fixtures';
import { receiveCode } from './support/server';
import { signInWithCode } from './support/steps';

test('a wrong code is refused with a message', async ({ openApp }) => {
  const email = createEmailAddress('Maya Chen');
  const page = await openApp(null);
  await page.getByLabel('Work email').fill(email);
  const code = await receiveCode(email, () => findButton(page, 'Email me a code').click());
  await page.getByRole('textbox', { name: 'Code' }).fill(code === '000000' ? '000001' : '000000');
  await expect(findText(page, 'That code is wrong or has expired')).toBeVisible();
});

test('a session survives a restart', async ({ openApp, owner }) => {
  const page = await openApp(null);
  await signInWithCode(page, owner.email);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a link opened before sign-in is followed after it', async ({ openApp, owner }) => {
  const folder = await owner.createFolder('Contracts');
  const page = await openApp(null, `/folders/${folder.id}`);
  await signInWithCode(page, owner.email);
  await expect(page).toHaveURL(new RegExp(`/folders/${folder.id}`));
});

test('a session that the server ended returns to sign-in', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await owner.post('/auth/sign-out');
  await page.reload();
  await expect(page.getByLabel('Work email')).toBeVisible();
});
