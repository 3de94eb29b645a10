import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

import { findReader } from '../support/documents';
import { expect, findButton, findText, test } from '../support/fixtures';
import { createScreenData } from '../support/mainScreens';
import { remindAfter } from '../support/reminders';
import {
  BEFORE_REQUEST_TIMEOUT,
  countRoundTripsToHref,
  holdRequests,
  startAppAt,
} from '../support/roundTrips';
import { startRunAtStep2 } from '../support/work';

const HOUR_MS = 60 * 60 * 1000;

async function createRouteData(owner) {
  const data = await createScreenData(owner);
  const { colleague, document, folder, template } = data;
  const path = `/documents/${document.id}`;
  const approval = await owner.post(`${path}/approvals`, { approverIds: [colleague.id] });
  const decision = { decision: 'approve', comment: 'Terms are fine' };
  await colleague.post(`/approvals/${approval.id}/decisions`, decision);
  await owner.addPartner('Nora Lind', folder);
  const reminder = { targetType: 'document', targetId: document.id, note: 'Call the landlord' };
  await remindAfter(owner, HOUR_MS, reminder);
  return { ...data, path, run: await startRunAtStep2(colleague, template) };
}

const byText = (text) => (page) => findText(page, text).first();
const byButton = (name) => (page) => findButton(page, name).first();
const findDocumentText = (page) => findReader(page).getByText('Rent is due monthly');
const findTemplateName = (page) => page.locator('[value*="Supplier onboarding"]');
const findRecipientFrame = (page) => page.getByTitle('Recipient’s page');

// By file under app/(app): the route's href, and content that needs the server's data.
const ROUTES = {
  '(tabs)/index': [() => '/', byText('Is this final?')],
  '(tabs)/folders/index': [() => '/folders', byText(/^\d+ items?/)],
  '(tabs)/folders/[id]': [({ folder }) => `/folders/${folder.id}`, byText('Office lease')],
  '(tabs)/reminders': [() => '/reminders', byText(/^All \d/)],
  '(tabs)/search': [() => '/search', byText('warranty')],
  '(tabs)/templates': [() => '/templates', byText('Supplier onboarding')],
  'browse/[id]': [({ folder }) => `/browse/${folder.id}`, byButton(/^Office lease/)],
  'company/index': [() => '/company', byText('Liam Okafor')],
  'd/[slug]': [({ document }) => `/d/${document.slug}`, findDocumentText],
  'documents/[id]/index': [({ path }) => path, findDocumentText],
  'documents/[id]/approval': [({ path }) => `${path}/approval`, byText('Terms are fine')],
  'documents/[id]/approval-rounds': [({ path }) => `${path}/approval-rounds`, byButton('Open v2')],
  'documents/[id]/comments': [({ path }) => `${path}/comments`, byText('Is this final?')],
  'documents/[id]/compare': [({ path }) => `${path}/compare`, byButton('To v2')],
  'documents/[id]/edit': [({ path }) => `${path}/edit`, byButton('Bold')],
  'documents/[id]/links': [({ path }) => `${path}/links`, byText(/No linked/)],
  'documents/[id]/request-approval': [
    ({ path }) => `${path}/request-approval`,
    byText('Liam Okafor'),
  ],
  'documents/[id]/shares': [({ path }) => `${path}/shares`, byText('Harbor Logistics')],
  'documents/[id]/versions': [({ path }) => `${path}/versions`, byText('Added the period')],
  'documents/link': [
    ({ folder }) => `/documents/link?folderId=${folder.id}`,
    byButton('Office lease'),
  ],
  'follow-rules/[id]': [({ rule }) => `/follow-rules/${rule.id}`, byText('Is this final?')],
  'members/[id]': [({ colleague }) => `/members/${colleague.id}`, byText('Reports to')],
  'notification-settings': [() => '/notification-settings', byText('Quiet hours')],
  'partners/[id]': [({ folder }) => `/partners/${folder.id}`, byText('Nora Lind')],
  'permissions/[type]/[id]': [
    ({ folder }) => `/permissions/folder/${folder.id}`,
    byText('Liam Okafor'),
  ],
  'records/[memberId]': [
    ({ colleague }) => `/records/${colleague.id}`,
    byText('Supplier onboarding'),
  ],
  'runs/[id]': [({ run }) => `/runs/${run.id}`, byText('Active since 2011.')],
  'shares/index': [() => '/shares', byText('Harbor Logistics')],
  'shares/new': [
    ({ document }) => `/shares/new?documentId=${document.id}`,
    byButton('Create link'),
  ],
  'shares/[id]/index': [({ share }) => `/shares/${share.id}`, byText('Revoke')],
  // The recipient's page is a website, which has started to load once its frame exists.
  'shares/[id]/preview': [({ share }) => `/shares/${share.id}/preview`, findRecipientFrame],
  'shares/[id]/ready': [({ share }) => `/shares/${share.id}/ready`, findRecipientFrame],
  team: [() => '/team', byText('Liam Okafor')],
  'templates/[id]/index': [
    ({ template }) => `/templates/${template.id}`,
    byText('Check the register'),
  ],
  'templates/[id]/edit': [({ template }) => `/templates/${template.id}/edit`, findTemplateName],
  'templates/new': [({ template }) => `/templates/new?copyOf=${template.id}`, findTemplateName],
  'timed-reminders': [() => '/timed-reminders', byText('Call the landlord')],
  trash: [() => '/trash', byText(/empty/)],
};

// These show nothing that the phone lacks.
const LOCAL_ROUTES = {
  'company/invite': ['/company/invite', byText('Email addresses')],
  'documents/new': ['/documents/new?folderId=unused', byButton('Bold')],
  'offline-storage': ['/offline-storage', byText('Nothing kept offline')],
  profile: ['/profile', byButton('Sign out')],
};

test('every route of a member has a round-trip test', () => {
  const routeNames = readdirSync('app/(app)', { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.endsWith('_layout.js'))
    .map((name) => name.replace(/\.js$/, '').replaceAll(sep, '/'));

  expect(Object.keys({ ...ROUTES, ...LOCAL_ROUTES }).sort()).toEqual(routeNames.sort());
});

for (const [name, [getHref, findContent]] of Object.entries(ROUTES)) {
  test(`${name} opens with one round trip and an empty cache`, async ({ owner, openApp }) => {
    const href = getHref(await createRouteData(owner));

    expect(await countRoundTripsToHref(openApp, owner, href, findContent)).toBe(1);
  });
}

for (const [name, [href, findContent]] of Object.entries(LOCAL_ROUTES)) {
  test(`${name} opens before any response`, async ({ owner, openApp }) => {
    const page = await openApp(owner, 'about:blank');
    await holdRequests(page);

    await startAppAt(page, href);

    await expect(findContent(page)).toBeVisible(BEFORE_REQUEST_TIMEOUT);
  });
}

test('Home offers its snoozed items after one round trip', async ({ owner, openApp }) => {
  const liam = await owner.addMember('Liam Okafor');
  await owner.grantRole(liam, 'view', await owner.createFolder('Contracts'));
  const [item] = (await liam.get('/activity')).items;
  await liam.patch(`/activity/${item.id}`, { snoozedUntil: new Date(Date.now() + HOUR_MS) });

  expect(await countRoundTripsToHref(openApp, liam, '/', byText('Snoozed'))).toBe(1);
});

test("a share's Preview has its address before any response", async ({ owner, openApp }) => {
  const { share } = await createScreenData(owner);
  const page = await openApp(owner, 'about:blank');
  await Promise.all([page.waitForResponse('**/preview'), page.goto(`/shares/${share.id}`)]);
  await findButton(page, 'More actions').click();
  await holdRequests(page);

  await findButton(page, 'Preview').click();

  await expect(findRecipientFrame(page)).toBeVisible(BEFORE_REQUEST_TIMEOUT);
});
