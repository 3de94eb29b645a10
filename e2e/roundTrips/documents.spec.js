import { inviteToSecondCompany } from '../support/company';
import { findReader } from '../support/documents';
import { uploadProcessedDocument } from '../support/files';
import { expect, findText, test } from '../support/fixtures';
import { openLiveApp, tapFirstNotification, waitForNotification } from '../support/reminders';
import { countRoundTrips, countRoundTripsToHref } from '../support/roundTrips';
import { buildPdf, findHit, findPageImage, getSearchField } from '../support/search';

const createPdf = (owner) =>
  uploadProcessedDocument(owner, 'Terms.pdf', buildPdf('A', 'B', 'C', 'D'));

const FILES = [
  ['Terms.pdf', createPdf, (page) => findPageImage(page, 1)],
  [
    'Notes.txt',
    (owner) => uploadProcessedDocument(owner, 'Notes.txt', 'Dock four is closed'),
    (page) => findReader(page).getByText('Dock four is closed'),
  ],
];

for (const [name, createFile, findContent] of FILES) {
  test(`the content of ${name} appears after one round trip`, async ({ owner, openApp }) => {
    await createFile(owner);
    const page = await openApp(owner, '/folders');
    await expect(findText(page, name)).toBeVisible();

    const clickRow = () => findText(page, name).click();

    expect(await countRoundTrips(page, clickRow, findContent(page))).toBe(1);
  });
}

/** The app starts in the first company of `user`. */
async function createInSecondCompany(user, createDocument) {
  const { inviter, invite } = await inviteToSecondCompany(user);
  await user.post(`/invites/${invite.id}/accept`, { displayName: 'Maya Chen' });
  const document = await createDocument(inviter);
  await inviter.grantRole({ id: invite.memberId }, 'view', document);
  return document;
}

const RICH_TEXT = [
  'rich text',
  (owner) => owner.createDocument('Terms', '<p>Net 30</p>'),
  (page) => findReader(page).getByText('Net 30'),
];

for (const [name, createDocument, findContent] of [RICH_TEXT, ...FILES]) {
  test(`the fixed address of ${name} takes one round trip`, async ({ owner, openApp }) => {
    const { slug } = await createDocument(owner);

    expect(await countRoundTripsToHref(openApp, owner, `/d/${slug}`, findContent)).toBe(1);
  });

  test(`the address of ${name} in another company takes one round trip`, async ({
    owner,
    openApp,
  }) => {
    const href = `/d/${(await createInSecondCompany(owner, createDocument)).slug}`;

    expect(await countRoundTripsToHref(openApp, owner, href, findContent)).toBe(1);
  });
}

test('a notification from another company takes one round trip', async ({ owner, openApp }) => {
  const { inviter, invite } = await inviteToSecondCompany(owner);
  await owner.post(`/invites/${invite.id}/accept`, { displayName: 'Maya Chen' });
  const document = await createPdf(inviter);
  const notificationOptions = { permission: 'granted' };
  const page = await openLiveApp(openApp, owner, { href: '/profile', notificationOptions });
  await inviter.grantRole({ id: invite.memberId }, 'view', document);
  await waitForNotification(page);

  const tapNotification = () => tapFirstNotification(page);

  expect(await countRoundTrips(page, tapNotification, findPageImage(page, 1))).toBe(1);
});

// Longer than the text of a first view without a query.
const LONG_TEXT = `${'Filler line\n'.repeat(2000)}Demurrage`;

for (const [name, createDocument] of [
  ['rich text', (owner) => owner.createDocument('Terms', '<p>Demurrage</p>')],
  [
    'a PDF',
    (owner) => uploadProcessedDocument(owner, 'Terms.pdf', buildPdf('A', 'B', 'Demurrage')),
  ],
  ['a text file', (owner) => uploadProcessedDocument(owner, 'Terms.txt', LONG_TEXT)],
]) {
  test(`a search hit in ${name} shows its match after one round trip`, async ({
    owner,
    openApp,
  }) => {
    const { title } = await createDocument(owner);
    const page = await openApp(owner, '/search');
    await getSearchField(page).fill('demurrage');
    await expect(findHit(page, title)).toBeVisible();

    const clickHit = () => findHit(page, title).click();

    expect(await countRoundTrips(page, clickHit, findText(page, 'Match 1 of 1'))).toBe(1);
  });
}

test("a later page of a file's older version takes one round trip", async ({ owner, openApp }) => {
  const path = `/documents/${(await createPdf(owner)).id}`;
  const fileRef = await owner.uploadFile('Terms.txt', 'Newer');
  await owner.post(`${path}/versions`, { baseVersion: 1, fileRef });

  const href = `${path}?version=1&page=3`;
  const findContent = (page) => findPageImage(page, 3);

  expect(await countRoundTripsToHref(openApp, owner, href, findContent)).toBe(1);
});
