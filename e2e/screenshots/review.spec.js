import { expect, findButton, findText } from '../support/fixtures';
import { captureScreen, loadDemo } from '../support/gallery';
import { sendComment, test } from '../support/review';

const SUGGESTION = {
  body: 'Finance can’t go above 40 for this supplier.',
  anchorText: '45 days after delivery',
  suggestedText: '40 days after delivery',
};

test('the demo agreement', async ({ openApp }) => {
  const { people, documents } = loadDemo();
  const path = `/documents/${documents['Supply agreement 2027'].id}/comments`;
  const page = await openApp(people.maya, path);
  await expect(findButton(page, 'Approve')).toBeVisible();
  await captureScreen(page, 'comments');
});

test('an approver decides', async ({ owner, review: { liam, priya, document, path }, openApp }) => {
  const approverIds = [owner.id, liam.id];
  const firstRound = await priya.post(`${path}/approvals`, { approverIds });
  await owner.post(`/approvals/${firstRound.id}/decisions`, {
    decision: 'changes',
    comment: 'Please add interest on late payment.',
  });
  await priya.saveVersion(document, '<p>Invoices are due 45 days after delivery, then 4%.</p>');
  const approval = await priya.post(`${path}/approvals`, { approverIds });
  await liam.post(`/approvals/${approval.id}/decisions`, { decision: 'approve' });
  await liam.post(`${path}/comments`, SUGGESTION);

  const page = await openApp(owner, `${path}/comments`);
  await expect(findButton(page, 'Approve')).toBeVisible();
  await captureScreen(page, 'approval-pending');
  await findButton(page, 'Request changes').click();
  await captureScreen(page, 'approval-request-changes');
  await findButton(page, 'Close').click();
  await findButton(page, 'Accept change').click();
  await expect(findText(page, 'Accept this change?')).toBeVisible();
  await captureScreen(page, 'comments-accept');
  await findButton(page, 'Accept').click();
  await expect(findText(page, 'Cancelled', { exact: true })).toBeVisible();
  await captureScreen(page, 'approval-cancelled');
  await findButton(page, 'Approval options').click();
  await findButton(page, 'Past rounds').click();
  await expect(findButton(page, 'Open v1')).toBeVisible();
  await captureScreen(page, 'approval-rounds');
});

test('an editor requests approval', async ({ review: { priya, path }, openApp }) => {
  const page = await openApp(priya, `${path}/approval`);
  await expect(findButton(page, 'Request approval')).toBeVisible();
  await captureScreen(page, 'approval-none');
  await findButton(page, 'Request approval').click();
  await findButton(page, 'Add approvers').click();
  await page.getByRole('checkbox', { name: 'Liam Okafor' }).click();
  await page.getByRole('checkbox', { name: 'Maya Chen' }).click();
  await captureScreen(page, 'approval-approvers');
  await findButton(page, 'Done (2)').click();
  await page.getByLabel('Note to approvers (optional)').fill('Only the payment terms are new.');
  await page.getByRole('switch', { name: 'Remind me unless decided' }).click();
  await captureScreen(page, 'approval-request');
  await findButton(page, 'Request approval of v1').click();
  await expect(findButton(page, 'Remind Liam Okafor')).toBeVisible();
  await captureScreen(page, 'approval-requested');
});

test('threads', async ({ owner, review: { liam, priya, document, path }, openApp }) => {
  const addComment = (author, fields) => author.post(`${path}/comments`, fields);
  const thread = await addComment(liam, {
    body: '@Priya Shah does this mean arrival at the port, or at our warehouse?',
    anchorText: 'after delivery',
    mentionedMemberIds: [priya.id],
  });
  const reply = await addComment(priya, { body: 'At our warehouse.', parentId: thread.id });
  await addComment(owner, { body: 'Is this what we agreed?', anchorText: '45 days' });
  const resolved = await addComment(liam, { body: 'Should we name the currency?' });
  await owner.put(`/comments/${resolved.id}/resolution`, { resolution: 'resolved' });
  await priya.saveVersion(document, '<p>Invoices are due 30 days after delivery.</p>');

  const page = await openApp(owner, `${path}/comments?commentId=${reply.id}`);
  await findButton(page, /1 resolved thread/).click();
  await captureScreen(page, 'comments-threads');
  await findButton(page, 'Reply').first().click();
  await page.getByLabel('Your comment').pressSequentially('Thanks @');
  await captureScreen(page, 'comments-mention');
});

test('a suggestion', async ({ review: { liam, path }, openApp }) => {
  const quote = encodeURIComponent(SUGGESTION.anchorText);
  const page = await openApp(liam, `${path}/comments?quote=${quote}`);
  await expect(findText(page, 'No comments yet')).toBeVisible();
  await captureScreen(page, 'comments-quote');
  await findButton(page, 'Suggest').click();
  await page.getByLabel('Replace with').fill(SUGGESTION.suggestedText);
  await captureScreen(page, 'comments-suggest');
});

test('unsent comments', async ({ owner, review: { priya, liamGrant, path }, openApp }) => {
  const page = await openApp(priya, `${path}/comments`);
  await page.getByLabel('Your comment').pressSequentially('@Li');
  await findButton(page, 'Mention Liam Okafor').click();
  await page.context().setOffline(true);
  await sendComment(page, 'is the base rate defined anywhere?');
  await captureScreen(page, 'comments-offline');
  await owner.delete(`/grants/${liamGrant.id}`);
  await page.context().setOffline(false);
  await expect(findText(page, 'Not sent')).toBeVisible();
  await captureScreen(page, 'comments-failed');
  await owner.delete(path);
  await page.reload();
  await expect(findText(page, /no longer have access/)).toBeVisible();
  await captureScreen(page, 'comments-no-access');
});
