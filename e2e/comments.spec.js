import { expect, findButton, findText } from './support/fixtures';
import { sendComment, test } from './support/review';

async function listBodies(user, path) {
  return (await user.get(`${path}/comments`)).items.map((comment) => comment.body);
}

async function openOffline(openApp, user, path) {
  const page = await openApp(user, `${path}/comments`);
  await expect(findText(page, 'No comments yet')).toBeVisible();
  await page.context().setOffline(true);
  await expect(findText(page, /You’re offline/)).toBeVisible();
  return page;
}

test('a comment reaches the Home of the follower and opens from there', async ({
  owner,
  review: { liam, path },
  openApp,
}) => {
  const ownerPage = await openApp(owner);
  await sendComment(await openApp(liam, `${path}/comments`), 'Why 45 days?');
  await findText(ownerPage, /Liam.* commented on/).click();
  await expect(ownerPage.getByTestId('selected-comment')).toBeVisible();
});

test('a mention reaches the Home of a member who follows nothing', async ({
  review: { liam, priya, path },
  openApp,
}) => {
  const page = await openApp(liam, `${path}/comments`);
  await page.getByLabel('Your comment').pressSequentially('@pri');
  await findButton(page, 'Mention Priya Shah').click();
  await sendComment(page, 'is this final?');
  const priyaPage = await openApp(priya);
  await expect(findText(priyaPage, /Liam.* mentioned you/)).toBeVisible();
  await expect(findText(priyaPage, '@Priya Shah is this final?')).toBeVisible();
});

test('an editor accepts a suggestion into a new version', async ({
  review: { liam, priya, path },
  openApp,
}) => {
  const liamPage = await openApp(liam, `${path}/comments?quote=45%20days&intent=suggest`);
  await liamPage.getByLabel('Replace with').fill('40 days');
  await findButton(liamPage, 'Send').click();
  const page = await openApp(priya, `${path}/comments`);
  await findButton(page, 'Accept change').click();
  await findButton(page, 'Accept').click();
  await expect(findText(page, 'Saved as v2')).toBeVisible();
  expect((await priya.get(path)).contentHtml).toContain('<strong>40 days</strong>');
});

test('accepting a suggestion whose quote just changed ends at its outdated thread', async ({
  owner,
  review: { liam, priya, document, path },
  openApp,
}) => {
  await liam.post(`${path}/comments`, { body: 'Sooner', anchorText: '45', suggestedText: '40' });
  const page = await openApp(priya, `${path}/comments`);
  await findButton(page, 'Accept change').click();
  await owner.saveVersion(document, '<p>Invoices are due on delivery.</p>');
  await findButton(page, 'Accept').click();
  await expect(findText(page, /The quoted text has changed/)).toBeVisible();
  await expect(findButton(page, 'Mark done')).toBeVisible();
});

test('a quote keeps its percent escapes', async ({ review: { liam, path }, openApp }) => {
  const quote = 'example.com/a%20b & 4%';
  const page = await openApp(liam, `${path}/comments?quote=${encodeURIComponent(quote)}`);
  await expect(findText(page, quote)).toBeVisible();
});

test('markup in a comment stays text', async ({ review: { liam, path }, openApp }) => {
  const body = '<img src=x onerror="throw 1"><b>bold</b>';
  await liam.post(`${path}/comments`, { body });
  await expect(findText(await openApp(liam, `${path}/comments`), body)).toBeVisible();
});

test('a link scrolls to its comment on a later page', async ({
  review: { liam, path },
  openApp,
}) => {
  const comments = [];
  for (let index = 0; index < 120; index++) {
    comments.push(await liam.post(`${path}/comments`, { body: `Comment number ${index}` }));
  }
  const page = await openApp(liam, `${path}/comments?commentId=${comments[110].id}`);
  await expect(findText(page, 'Comment number 110')).toBeInViewport();
});

test('a comment written offline is sent once on reconnect', async ({
  review: { liam, path },
  openApp,
}) => {
  const page = await openOffline(openApp, liam, path);
  await sendComment(page, 'Written on the train');
  await expect(findText(page, 'Waiting to send')).toBeVisible();
  await page.context().setOffline(false);
  await expect(findButton(page, 'Resolve')).toBeVisible();
  expect(await listBodies(liam, path)).toEqual(['Written on the train']);
});

test('a comment whose response was lost is stored once after a restart', async ({
  review: { liam, path },
  openApp,
}) => {
  const page = await openApp(liam, `${path}/comments`);
  await expect(findText(page, 'No comments yet')).toBeVisible();
  await page.route(`**${path}/comments`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  const lostRequest = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await sendComment(page, 'Sent twice');
  await lostRequest;
  await page.unrouteAll();
  const resend = page.waitForResponse((response) => response.request().method() === 'POST');
  await page.reload();
  await resend;
  expect(await listBodies(liam, path)).toEqual(['Sent twice']);
});

test('a refused comment keeps its text and is sent on Retry', async ({
  owner,
  review: { liam, liamGrant, document, path },
  openApp,
}) => {
  const page = await openOffline(openApp, liam, path);
  await sendComment(page, 'Please keep this');
  await owner.delete(`/grants/${liamGrant.id}`);
  await page.context().setOffline(false);
  await expect(findText(page, 'Not sent')).toBeVisible();
  await expect(findText(page, 'Please keep this')).toBeVisible();
  await owner.grantRole(liam, 'view', document);
  await findButton(page, 'Retry').click();
  await expect.poll(() => listBodies(owner, path)).toEqual(['Please keep this']);
});

async function openOwnComment(openApp, { liam, path }) {
  const page = await openApp(liam, `${path}/comments`);
  await sendComment(page, 'Why 45 days?');
  await expect(findButton(page, 'Resolve')).toBeVisible();
  return page;
}

test('an author edits their comment', async ({ review, openApp }) => {
  const page = await openOwnComment(openApp, review);
  await findButton(page, 'Comment options').click();
  await findButton(page, 'Edit').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Why not 30 days?');
  await findButton(page, 'Save').click();
  await expect.poll(() => listBodies(review.liam, review.path)).toEqual(['Why not 30 days?']);
});

test('an author deletes their comment', async ({ review, openApp }) => {
  const page = await openOwnComment(openApp, review);
  await findButton(page, 'Comment options').click();
  await findButton(page, 'Delete').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(findText(page, 'No comments yet')).toBeVisible();
});

test('Undo reopens a resolved thread', async ({ review, openApp }) => {
  const page = await openOwnComment(openApp, review);
  await findButton(page, 'Resolve').click();
  await expect(findText(page, '1 resolved thread')).toBeVisible();
  await findButton(page, 'Undo').click();
  await expect(findButton(page, 'Resolve')).toBeVisible();
});

test('the snackbar stays above a footer of two rows', async ({ review, openApp }) => {
  await review.priya.post(`${review.path}/approvals`, { approverIds: [review.liam.id] });
  const page = await openOwnComment(openApp, review);
  await findButton(page, 'Resolve').click();
  const snackbar = await findButton(page, 'Undo').boundingBox();
  const composer = await page.getByLabel('Your comment').boundingBox();
  expect(snackbar.y + snackbar.height).toBeLessThan(composer.y);
});
