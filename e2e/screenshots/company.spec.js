import { ApiUser, createEmailAddress } from '../support/ApiUser';
import { inviteToSecondCompany, joinSecondCompany } from '../support/company';
import { findButton, findText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';
import { openLiveApp } from '../support/reminders';

const LONG_NAME = 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff von der Lindenhöhe';

const selectSegment = (page, name) => page.getByRole('radio', { name }).click();

/** Four levels of staff, an admin who gave out access, a partner and two invites. */
async function addPeople(owner) {
  const liam = await owner.addMember('Liam Okafor');
  const priya = await owner.addMember('Priya Shah');
  const mia = await owner.addMember('Mia Torres', { superiorId: liam.id });
  await owner.addMember('Noah Weber', { superiorId: liam.id });
  await owner.addMember(LONG_NAME, { superiorId: mia.id });
  await owner.grantRole(liam, 'manage', { id: owner.rootId });
  const folder = await liam.createFolder('Supplier uploads');
  await liam.grantRole(priya, 'edit', folder);
  const nora = await liam.addPartner('Nora Lind', folder);
  const invite = await liam.post('/invites', { email: 'elena@example.com', superiorId: priya.id });
  await liam.post('/invites', { email: 'jonas@example.org', folderId: folder.id, role: 'view' });
  return { liam, priya, nora, invite };
}

test('Profile', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/profile');
  await findText(page, 'Your companies').waitFor();
  await captureScreen(page, 'profile');
  await findButton(page, 'Change your name').click();
  await captureScreen(page, 'profile-name');
  await findButton(page, 'Close').click();
  await findText(page, /^Sheaf \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-settings');
  await findButton(page, 'Sign out').click();
  await captureScreen(page, 'profile-sign-out');
  await findButton(page, 'Cancel').click();
  await findButton(page, 'Delete account').click();
  await captureScreen(page, 'profile-transfer-first');
});

test('Profile with an invite, and offline', async ({ openApp, owner }) => {
  await inviteToSecondCompany(owner);
  const page = await openApp(owner, '/profile');
  await findButton(page, 'Join Harbor Logistics').waitFor();
  await captureScreen(page, 'profile-invite');
  await page.context().setOffline(true);
  await findText(page, /You’re offline/).waitFor();
  await captureScreen(page, 'profile-offline');
});

test('Profile with notifications denied', async ({ openApp, owner }) => {
  const notificationOptions = { permission: 'denied' };
  const page = await openLiveApp(openApp, owner, { href: '/profile', notificationOptions });
  await findButton(page, 'Turn on').waitFor();
  await captureScreen(page, 'profile-notifications-denied');
});

test("a partner's Profile", async ({ openApp, owner }) => {
  const nora = await owner.addPartner('Nora Lind', await owner.createFolder('Supplier uploads'));
  await joinSecondCompany(nora, 'Nora Lind');
  const page = await openApp(nora, '/profile');
  await findText(page, 'Partner of Acme Trial').waitFor();
  await captureScreen(page, 'profile-partner');
  await findButton(page, 'Delete account').click();
  await captureScreen(page, 'profile-delete');
});

test('a company of one', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/company');
  await findButton(page, 'Invite your team').waitFor();
  await captureScreen(page, 'company-new');
  await selectSegment(page, 'Partners');
  await captureScreen(page, 'company-no-partners');
  await selectSegment(page, 'Invites');
  await captureScreen(page, 'company-no-invites');
  await page.getByLabel('Search people').fill('zz');
  await captureScreen(page, 'company-no-match');
});

test('Company', async ({ openApp, owner }) => {
  await addPeople(owner);
  const page = await openApp(owner, '/company');
  await findText(page, 'Mia Torres').waitFor();
  await captureScreen(page, 'company');
  await selectSegment(page, 'Partners');
  await captureScreen(page, 'company-partners');
  await selectSegment(page, 'Invites');
  await captureScreen(page, 'company-invites');
  await findText(page, 'elena@example.com').click();
  await captureScreen(page, 'company-invite-menu');
  await findButton(page, 'Close').click();
  await page.getByLabel('Search people').fill('no');
  await captureScreen(page, 'company-search');
});

test('a member and their removal', async ({ openApp, owner }) => {
  const { liam } = await addPeople(owner);
  const page = await openApp(owner, `/members/${liam.id}`);
  await findText(page, 'Direct reports').waitFor();
  await captureScreen(page, 'member');
  await findButton(page, 'End admin role').click();
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'member-end-admin');
  await findButton(page, 'Cancel').click();
  await findButton(page, 'Transfer ownership').click();
  await captureScreen(page, 'member-transfer');
  await findButton(page, 'Cancel').click();
  await findButton(page, 'Remove from company').click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'member-remove');
  await selectSegment(page, 'End them');
  await captureScreen(page, 'member-remove-end-access');
});

test('a partner, an invitee and a peer', async ({ openApp, owner }) => {
  const { liam, priya, nora, invite } = await addPeople(owner);
  for (const [viewer, memberId, name] of [
    [owner, nora.id, 'member-partner'],
    [owner, invite.memberId, 'member-invited'],
    [priya, liam.id, 'member-peer'],
  ]) {
    const page = await openApp(viewer, `/members/${memberId}`);
    await findText(page, /@example\.com/).waitFor();
    await captureScreen(page, name);
  }
});

test('an invitee without a company', async ({ openApp }) => {
  const noah = await ApiUser.signIn(createEmailAddress('Noah Weber'));
  await inviteToSecondCompany(noah);
  const page = await openApp(noah);
  await findButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-without-company');
});

test('a removed member', async ({ openApp, owner }) => {
  const liam = await owner.addMember('Liam Okafor');
  await owner.delete(`/members/${liam.id}`);
  const page = await openApp(owner, `/members/${liam.id}`);
  await findButton(page, 'Go back').waitFor();
  await captureScreen(page, 'member-removed');
});

test('choosing a successor while deleting an account', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/profile');
  async function openSuccessorPicker() {
    await findButton(page, 'Delete account').click();
    await findButton(page, 'Choose someone').click();
  }
  await openSuccessorPicker();
  await findText(page, 'Invite a colleague from Company').waitFor();
  await captureScreen(page, 'profile-successor-empty');

  await owner.addMember('Liam Okafor');
  await owner.addMember(LONG_NAME);
  await page.reload();
  await openSuccessorPicker();
  await findText(page, 'Liam Okafor').waitFor();
  await captureScreen(page, 'profile-successor');
  await findText(page, 'Liam Okafor').click();
  await captureScreen(page, 'profile-successor-confirm');
});
