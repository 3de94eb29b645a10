import { expect, findButton, findText, test } from '../support/fixtures';
import { captureScreen, loadDemo } from '../support/gallery';
import { attachFile, createTemplate, findNoteField, PHOTO, startRunAtStep2 } from '../support/work';

const LONG_NAME =
  'Quarterly review of the framework contracts with every carrier in the northern region, including fuel surcharges';

test('demo: templates and the builder', async ({ openApp }) => {
  const page = await openApp(loadDemo().people.maya, '/templates');
  await findButton(page, 'More actions for Supplier onboarding').click();
  await captureScreen(page, 'templates-menu');
  await findButton(page, 'Edit').click();
  await page.getByLabel('Template name').waitFor();
  await captureScreen(page, 'template-builder');
  await findButton(page, 'Close').click();
  await captureScreen(page, 'templates-manager');
  await findText(page, 'Supplier onboarding').click();
  await captureScreen(page, 'template');
  await findButton(page, 'Back').click();
  await findText(page, 'Winter stocktake').click();
  await captureScreen(page, 'template-inactive');
});

test('demo: a run', async ({ openApp }) => {
  const page = await openApp(loadDemo().people.mia, '/templates');
  await findText(page, 'Next: Get the signed NDA').waitFor();
  await captureScreen(page, 'templates');
  await findText(page, 'Next: Get the signed NDA').click();
  await findNoteField(page).fill('Signed by their director this morning.');
  await findNoteField(page).blur();
  await captureScreen(page, 'run');
  await findButton(page, 'More actions').click();
  await captureScreen(page, 'run-menu');
  await findButton(page, 'Abandon run').click();
  await captureScreen(page, 'run-abandon');
});

test('demo: the team and a work record', async ({ openApp }) => {
  const page = await openApp(loadDemo().people.maya, '/team');
  await findText(page, 'Mia Torres').waitFor();
  await captureScreen(page, 'team');
  await findText(page, 'Mia Torres').click();
  await captureScreen(page, 'run-superior');
  await findButton(page, 'Back').click();
  await findButton(page, 'Work record of Mia Torres').click();
  await captureScreen(page, 'record');
  await findButton(page, /Supplier onboarding.*Done in/)
    .first()
    .click();
  await findButton(page, 'Open run').scrollIntoViewIfNeeded();
  await captureScreen(page, 'record-expanded');
  await findButton(page, 'Dates').click();
  await captureScreen(page, 'record-dates');
  await page.getByLabel('From').fill(`${new Date().getFullYear() - 1}-01-01`);
  await findButton(page, 'Show these dates').click();
  await findButton(page, 'Earlier weeks').waitFor();
  // The end of the list holds the spinner of its next page.
  await captureScreen(page, 'record-custom', { isLoading: true });
});

test('states: nothing yet', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/templates');
  await findText(page, 'No templates yet').waitFor();
  await captureScreen(page, 'templates-empty');
  await findButton(page, 'My work record').click();
  await captureScreen(page, 'record-empty');
  await findButton(page, 'Back').click();
  await findButton(page, 'New template').click();
  await findButton(page, 'Save template').click();
  await captureScreen(page, 'template-builder-errors');
  await page.goto('/team');
  await findText(page, 'Nobody reports').waitFor();
  await captureScreen(page, 'team-empty');
});

test('states: sending a step', async ({ openApp, owner }) => {
  const run = await startRunAtStep2(owner, await createTemplate(owner, LONG_NAME));
  const page = await openApp(owner, `/runs/${run.id}`);
  await findNoteField(page).fill('Confirmed by phone with their finance desk.');
  await attachFile(page);
  await page.context().setOffline(true);
  await captureScreen(page, 'run-offline');
  await page.context().setOffline(false);

  const upload = new Promise((resolve) => page.route('**/files', resolve, { times: 1 }));
  await findButton(page, 'Finish step 2').click();
  await captureScreen(page, 'run-uploading', { isLoading: true });
  await (await upload).abort();
  await captureScreen(page, 'run-failed');
  await findButton(page, 'Finish step 2').click();
  await captureScreen(page, 'run-done');
  await findButton(page, `Open ${PHOTO.name}`).click();
  await findButton(page, 'Share or save').waitFor();
  await captureScreen(page, 'run-photo');
});

test('states: an abandoned run', async ({ openApp, owner }) => {
  const run = await startRunAtStep2(owner, await createTemplate(owner));
  await owner.post(`/runs/${run.id}/abandon`, { reason: 'The supplier withdrew their offer.' });
  const page = await openApp(owner, `/runs/${run.id}`);
  await findText(page, 'withdrew').waitFor();
  await captureScreen(page, 'run-abandoned');
});

test('states: a record that a peer cannot read', async ({ openApp, owner }) => {
  const page = await openApp(await owner.addMember('Mia Torres'), `/records/${owner.id}`);
  await expect(findText(page, 'You can’t open this')).toBeVisible();
  await captureScreen(page, 'record-no-access');
});
