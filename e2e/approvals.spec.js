import { expect, findButton, findText } from './support/fixtures';
import { test } from './support/review';

async function approveVersion(page, versionNumber) {
  await findButton(page, 'Approve').click();
  await findButton(page, `Approve v${versionNumber}`).click();
}

test('one approval and one request for changes give "Changes requested" with the comment', async ({
  owner,
  review: { liam, priya, path },
  openApp,
}) => {
  const ownerPage = await openApp(owner, `${path}/approval`);
  await findButton(ownerPage, 'Request approval').click();
  await findButton(ownerPage, 'Add approvers').click();
  await ownerPage.getByRole('checkbox', { name: 'Liam Okafor' }).click();
  await ownerPage.getByRole('checkbox', { name: 'Priya Shah' }).click();
  await findButton(ownerPage, 'Done (2)').click();
  await findButton(ownerPage, 'Request approval of v1').click();
  await expect(findText(ownerPage, 'Pending')).toBeVisible();

  const liamPage = await openApp(liam, `${path}/approval`);
  await approveVersion(liamPage, 1);
  await expect(findText(liamPage, 'Approved')).toBeVisible();
  const page = await openApp(priya, `${path}/approval`);
  await findButton(page, 'Request changes').click();
  await page.getByLabel('What needs to change?').fill('Finance needs 40 days.');
  await findButton(page, 'Request changes to v1').click();
  // A closing sheet is hidden from assistive technology, but its text is still visible.
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);

  await expect(findText(page, 'Changes requested')).toBeVisible();
  await expect(findText(page, 'Finance needs 40 days.')).toBeVisible();
  expect((await owner.get(path)).approvalStatus).toBe('changes_requested');
});

test('a request waits on Home, and its result reaches the Home of the requester', async ({
  review: { liam, priya, path },
  openApp,
}) => {
  const priyaPage = await openApp(priya);
  await priya.post(`${path}/approvals`, { approverIds: [liam.id] });
  const page = await openApp(liam);
  await findButton(page, /^Review/).click();
  await approveVersion(page, 1);
  await expect(findText(priyaPage, /Liam.* approved/)).toBeVisible();
});

test('a decision cancels the reminder that was set with the request', async ({
  review: { liam, priya, path },
  openApp,
}) => {
  const countReminders = async () => (await priya.get('/reminders')).items.length;
  const page = await openApp(priya, `${path}/request-approval`);
  await findButton(page, 'Add approvers').click();
  await page.getByRole('checkbox', { name: 'Liam Okafor' }).click();
  await findButton(page, 'Done (1)').click();
  await page.getByRole('switch', { name: 'Remind me unless decided' }).click();
  await findButton(page, 'Request approval of v1').click();
  await expect.poll(countReminders).toBe(1);
  const [approval] = (await liam.get(`${path}/approvals`)).items;
  await liam.post(`/approvals/${approval.id}/decisions`, { decision: 'approve' });
  expect(await countReminders()).toBe(0);
});

test('an approver compares with the version they last decided on', async ({
  review: { liam, priya, document, path },
  openApp,
}) => {
  const approval = await priya.post(`${path}/approvals`, { approverIds: [liam.id] });
  await liam.post(`/approvals/${approval.id}/decisions`, { decision: 'changes', comment: 'No' });
  await priya.saveVersion(document, '<p>Invoices are due immediately.</p>');
  await priya.post(`${path}/approvals`, { approverIds: [liam.id] });
  const page = await openApp(liam, `${path}/approval`);
  await findButton(page, 'Compare').click();
  await expect(findText(page, 'immediately')).toBeVisible();
});

test('a cancelled request is listed under past rounds', async ({
  review: { liam, priya, path },
  openApp,
}) => {
  await priya.post(`${path}/approvals`, { approverIds: [liam.id] });
  const page = await openApp(priya, `${path}/approval`);
  await findButton(page, 'Approval options').click();
  await findButton(page, 'Cancel request').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel request' }).click();
  await findButton(page, 'Approval options').click();
  await findButton(page, 'Past rounds').click();
  await expect(findButton(page, 'Open v1')).toBeVisible();
  await expect(findText(page, 'The request was withdrawn.')).toBeVisible();
});
