import { findReader } from './documents';
import { findButton, findText } from './fixtures';
import { createShare } from './shares';

/** Gives `owner` something to see on every main screen. */
export async function createScreenData(owner, olderDocumentCount = 0) {
  const colleague = await owner.addMember('Liam Okafor');
  const folder = await owner.createFolder('Contracts');
  await owner.grantRole(colleague, 'edit', folder);
  const rule = await owner.post('/follow-rules', { targetType: 'folder', targetId: folder.id });
  for (let number = 1; number <= olderDocumentCount; number++) {
    await colleague.createDocument(`Invoice ${number}`, '<p>Paid</p>', folder);
  }
  const document = await owner.createDocument('Office lease', '<p>Rent is due</p>', folder);
  await colleague.saveVersion(document, '<p>Rent is due monthly</p>', 'Added the period');
  await colleague.post(`/documents/${document.id}/comments`, { body: 'Is this final?' });
  await owner.put(`/documents/${document.id}/read-mark`, { versionNumber: 2 });
  await owner.post('/saved-searches', { query: 'warranty' });
  const share = await createShare(owner, document);
  const steps = [{ title: 'Check the register', needsAttachment: false }];
  const template = await owner.post('/templates', { name: 'Supplier onboarding', steps });
  return { colleague, folder, document, rule, share, template };
}

// An inactive tab stays laid out beneath the active one, so it counts as visible.
const findInActiveTab = (page, locator) =>
  locator.and(page.locator(':not([aria-hidden="true"] *)'));
const findFirstText = (text) => (page) => findInActiveTab(page, findText(page, text)).first();
const findTab = (name) => (page) => page.getByRole('tab', { name });
const findBackButton = (page) => findButton(page, 'Back');

function describeTab(name, contentText, startTab = { name: 'Home', href: '/' }) {
  return {
    name,
    getStartHref: () => startTab.href,
    findOpener: findTab(name),
    findContent: findFirstText(contentText),
    findCloser: findTab(startTab.name),
  };
}

const describeScreen = (name, getStartHref, findOpener, findContent) => ({
  name,
  getStartHref,
  findOpener,
  findContent,
  findCloser: findBackButton,
});

const getFolderHref = ({ folder }) => `/folders/${folder.id}`;
const getDocumentHref = ({ document }) => `/documents/${document.id}`;

/**
 * A screen opens from `getStartHref(data)` by a tap on `findOpener(page)`, has loaded once
 * `findContent(page)` is visible, and closes by a tap on `findCloser(page)`.
 */
export const MAIN_SCREENS = [
  describeTab('Home', 'Is this final?', { name: 'Documents', href: '/folders' }),
  describeTab('Documents', /^\d+ items?/),
  describeTab('Search', 'warranty'),
  describeTab('Reminders', /^All \d/),
  describeTab('Templates', 'Supplier onboarding'),
  {
    ...describeScreen(
      'Folder',
      () => '/folders',
      findFirstText('Contracts'),
      findFirstText('Office lease'),
    ),
    findCloser: (page) => page.getByRole('link', { name: 'Documents' }),
  },
  describeScreen('Document', getFolderHref, findFirstText('Office lease'), (page) =>
    findReader(page).getByText('Rent is due monthly'),
  ),
  describeScreen(
    'Versions',
    getDocumentHref,
    (page) => findButton(page, 'Versions'),
    findFirstText('Added the period'),
  ),
  describeScreen(
    'Comments',
    getDocumentHref,
    (page) => findButton(page, /^Comments/),
    findFirstText('Is this final?'),
  ),
  describeScreen(
    'Share tracking',
    () => '/shares',
    findFirstText('Harbor Logistics'),
    findFirstText('Revoke'),
  ),
  describeScreen(
    'Template',
    () => '/templates',
    findFirstText('Supplier onboarding'),
    findFirstText('Check the register'),
  ),
];

export const findSpinners = (page) =>
  page.getByRole('progressbar', { name: 'Loading' }).filter({ visible: true });

/** Opens the app on the screen from which `screen` is one tap away, with its requests finished. */
export async function openStartScreen(openApp, owner, screen, data) {
  const page = await openApp(owner, screen.getStartHref(data));
  await screen.findOpener(page).waitFor();
  await page.waitForLoadState('networkidle');
  return page;
}
