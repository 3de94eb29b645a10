import { ApiUser, createEmailAddress } from './support/ApiUser';
import { inviteToSecondCompany, joinSecondCompany, readPhoneStorage } from './support/company';
import { expect, findButton, findText, openTab, test } from './support/fixtures';
import { signInWithCode } from './support/steps';

const confirmDialog = (page, name) =>
  page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();

const pollStorage = (page) => expect.poll(() => readPhoneStorage(page));

/** Opens the Documents tab, and waits until its folder "Payroll" is in the phone's cache. */
async function openWithCachedFolder(openApp, user) {
  const page = await openApp(user, '/folders');
  await expect(findText(page, 'Payroll')).toBeVisible();
  await pollStorage(page).toContain('Payroll');
  return page;
}

async function addLiamToPayroll(owner) {
  const liam = await owner.addMember('Liam Okafor');
  await owner.grantRole(liam, 'view', await owner.createFolder('Payroll'));
  return liam;
}

test('nothing of a signed-out user remains for the next', async ({ openApp, owner }) => {
  await owner.createFolder('Payroll');
  const nextUser = await ApiUser.createOwner('Omar Haddad', 'Harbor Logistics');
  const page = await openWithCachedFolder(openApp, owner);
  await findButton(page, 'Profile').click();
  await findButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await signInWithCode(page, nextUser.email);
  await openTab(page, 'Documents');
  await expect(page.getByText(/Payroll|Acme Trial|Maya/)).toHaveCount(0);
  await pollStorage(page).not.toMatch(new RegExp(`payroll|acme|maya|${owner.id}`, 'i'));
  await expect(owner.get('/me')).rejects.toThrow('401');
});

test("a removed member's open app leaves and erases its cache", async ({ openApp, owner }) => {
  const liam = await addLiamToPayroll(owner);
  const liamPage = await openWithCachedFolder(openApp, liam);
  const page = await openApp(owner, '/company');
  await findText(page, 'Liam Okafor').click();
  await findButton(page, 'Remove from company').click();
  await findButton(page, 'Remove').click();

  await expect(findText(liamPage, 'Set up your company')).toBeVisible();
  await pollStorage(liamPage).not.toMatch(new RegExp(`payroll|acme|${liam.id}`, 'i'));
  await expect(findText(page, '1 on staff')).toBeVisible();
});

test('a removed member continues in their other company', async ({ openApp, owner }) => {
  const liam = await addLiamToPayroll(owner);
  await joinSecondCompany(liam, 'Liam Okafor');
  const page = await openWithCachedFolder(openApp, liam);
  await findText(page, 'Payroll').click();
  await owner.delete(`/members/${liam.id}`);
  await pollStorage(page).not.toMatch(/payroll|acme/i);
  await openTab(page, 'Documents');
  await expect(findButton(page, /^Tenders/)).toBeVisible();
});

test("switching company shows only that company's documents", async ({ openApp, owner }) => {
  await owner.createFolder('Payroll');
  await joinSecondCompany(owner, 'Maya Chen');
  const page = await openWithCachedFolder(openApp, owner);
  await findButton(page, 'Profile').click();
  await page.getByRole('radio', { name: /Harbor Logistics.*1 unread/ }).click();
  await expect(page.getByRole('tab', { name: 'Home, 1 unread' })).toBeVisible();
  await openTab(page, 'Documents');
  await expect(findButton(page, /^Tenders/)).toBeVisible();
  await expect(page.getByText('Payroll')).toHaveCount(0);
});

test('accepting an invite in Profile opens that company', async ({ openApp, owner }) => {
  await inviteToSecondCompany(owner);
  const page = await openApp(owner, '/profile');
  await findButton(page, 'Join Harbor Logistics').click();
  await findButton(page, 'Join').click();
  await findButton(page, 'Profile').click();
  await expect(page.getByRole('radio', { name: /Harbor Logistics/ })).toBeChecked();
});

test('a company created from Profile becomes the current one', async ({ openApp, owner }) => {
  const page = await openApp(owner);
  await findButton(page, 'Profile').click();
  await findButton(page, 'Create another company').click();
  await page.getByLabel('Company name').fill('Chen Consulting');
  await findButton(page, 'Create company').click();
  await findButton(page, 'Profile').click();
  await expect(page.getByRole('radio', { name: /Chen Consulting/ })).toBeChecked();
});

test("a transfer reaches the new Owner's open app", async ({ openApp, owner }) => {
  const liam = await owner.addMember('Liam Okafor');
  const liamPage = await openApp(liam, '/profile');
  const page = await openApp(owner, `/members/${liam.id}`);
  await findButton(page, 'Transfer ownership').click();
  await confirmDialog(page, 'Transfer');
  await expect(findButton(page, 'Maya Chen')).toBeVisible();
  await expect(findButton(page, 'Remove from company')).toHaveCount(0);
  await expect(liamPage.getByRole('radio', { name: /Acme Trial.*Owner/ })).toBeVisible();
});

test('a changed superior shows on the member', async ({ openApp, owner }) => {
  const mia = await owner.addMember('Mia Torres');
  await owner.addMember('Liam Okafor');
  const page = await openApp(owner, `/members/${mia.id}`);
  await findButton(page, 'Change superior').click();
  await findButton(page, 'Liam Okafor').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(findButton(page, 'Liam Okafor')).toBeVisible();
});

test('signing out of all devices ends the other open app', async ({ openApp, owner }) => {
  const otherPage = await openApp(await ApiUser.signIn(owner.email));
  await expect(otherPage.getByRole('tab', { name: 'Home' })).toBeVisible();
  const page = await openApp(owner, '/profile');
  await findButton(page, 'Sign out of all devices').click();
  await confirmDialog(page, 'Sign out');
  await expect(page.getByLabel('Work email')).toBeVisible();
  await expect(otherPage.getByLabel('Work email')).toBeVisible();
});

test('deleting an account leaves nothing on the phone', async ({ openApp, owner }) => {
  const page = await openWithCachedFolder(openApp, await addLiamToPayroll(owner));
  await findButton(page, 'Profile').click();
  await findButton(page, 'Delete account').click();
  await confirmDialog(page, 'Delete account');
  await expect(findText(page, 'Your account is deleted')).toBeVisible();
  await pollStorage(page).not.toMatch(/payroll|acme|liam/i);
});

test('a user without a company declines an invite', async ({ openApp }) => {
  const noah = await ApiUser.signIn(createEmailAddress('Noah Weber'));
  await inviteToSecondCompany(noah);
  const page = await openApp(noah);
  await findButton(page, 'Decline Harbor Logistics').click();
  await confirmDialog(page, 'Decline');
  await expect(findText(page, 'Set up your company')).toBeVisible();
});

test('a user without a company deletes their account', async ({ openApp }) => {
  const page = await openApp(await ApiUser.signIn(createEmailAddress('Noah Weber')));
  await findButton(page, 'Delete account').click();
  await confirmDialog(page, 'Delete account');
  await expect(findText(page, 'Your account is deleted')).toBeVisible();
});

test('switching company closes the previous company’s folders', async ({ openApp, owner }) => {
  await joinSecondCompany(owner, 'Maya Chen');
  await owner.createFolder('Legal');
  const page = await openApp(owner, '/folders');
  await findButton(page, /^Legal/).click();
  await findButton(page, 'Profile').click();
  await page.getByRole('radio', { name: /Harbor Logistics/ }).click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await openTab(page, 'Documents');
  await expect(findButton(page, /^Tenders/)).toBeVisible();
});

test('a removal closes the open screen and names the company', async ({ openApp, owner }) => {
  const liam = await owner.addMember('Liam Okafor');
  await joinSecondCompany(liam, 'Liam Okafor');
  const document = await owner.createDocument('Lease');
  await owner.grantRole(liam, 'view', document);
  const page = await openApp(liam, `/d/${document.slug}`);
  await expect(page.getByRole('heading', { name: 'Lease' })).toBeVisible();
  await owner.delete(`/members/${liam.id}`);
  await expect(findText(page, 'You’re no longer a member of Acme Trial.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('a fixed address opens after joining its company there', async ({ openApp, owner }) => {
  const { inviter, invite } = await inviteToSecondCompany(owner);
  const document = await inviter.createDocument('Rates');
  await inviter.grantRole({ id: invite.memberId }, 'view', document);
  const page = await openApp(owner, `/d/${document.slug}`);
  await findButton(page, 'Join Harbor Logistics').click();
  await findButton(page, 'Join').click();
  await expect(page.getByRole('heading', { name: 'Rates' })).toBeVisible();
});

test('an invite accepted on another phone leads past the welcome screen', async ({ openApp }) => {
  const user = await ApiUser.signIn(createEmailAddress('Noah Weber'));
  const page = await openApp(user);
  await expect(findButton(page, 'Check for an invite')).toBeVisible();
  await joinSecondCompany(user, 'Noah Weber');
  await findButton(page, 'Check for an invite').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('a manager answers an access request from Home', async ({ openApp, owner }) => {
  const liam = await owner.addMember('Liam Okafor');
  const document = await owner.createDocument('Lease');
  await liam.post(`/addresses/${document.slug}/access-requests`);
  const page = await openApp(owner);
  await findButton(page, /^Unread. Liam asked for access/).click();
  await findButton(page, 'Give access to Liam Okafor').click();
  await findButton(page, /^Edit/).click();
  await expect(findText(page, 'Liam Okafor can now edit')).toBeVisible();
  expect((await liam.get(`/documents/${document.id}`)).role).toBe('edit');
});
