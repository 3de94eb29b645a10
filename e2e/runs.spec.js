import { readFile } from 'node:fs/promises';

import { expect, findButton, findText, test as baseTest } from './support/fixtures';
import { attachFile, createTemplate, findNoteField, PHOTO, startRunAtStep2 } from './support/work';

const test = baseTest.extend({
  mia: async ({ owner }, provide) => provide(await owner.addMember('Mia Torres')),
  template: async ({ owner }, provide) => provide(await createTemplate(owner)),
  run: async ({ mia, template }, provide) => provide(await startRunAtStep2(mia, template)),
});

async function fillStep(page) {
  await findNoteField(page).fill('Confirmed by phone.');
  await attachFile(page);
}

async function readDownload(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    findButton(page, buttonName).click(),
  ]);
  return readFile(await download.path());
}

test('acceptance 8: a step is blocked until it has its file, then reaches the superior', async ({
  openApp,
  owner,
  mia,
  template,
}) => {
  const superiorPage = await openApp(owner);
  const page = await openApp(mia, '/templates');
  await findText(page, template.name).click();
  await findButton(page, 'Start run').click();
  await findNoteField(page).fill('Active since 2011.');
  await findButton(page, 'Finish step 1').click();
  await expect(findText(superiorPage, /Mia.* finished step 1 of Supplier/)).toBeVisible();

  await findNoteField(page).fill('Confirmed by phone.');
  await expect(findText(page, 'Attach a file to finish this step.')).toBeVisible();
  await expect(findButton(page, 'Finish step 2')).toBeDisabled();

  await attachFile(page);
  await findButton(page, 'Finish step 2').click();
  await findText(superiorPage, /Mia.* completed Supplier onboarding/).click();
  await expect(findButton(superiorPage, `Open ${PHOTO.name}`)).toBeVisible();
});

test('a note and photo survive a failed upload and a restart', async ({ openApp, mia, run }) => {
  const page = await openApp(mia, `/runs/${run.id}`);
  await fillStep(page);
  await page.route('**/files', (route) => route.abort());
  await findButton(page, 'Finish step 2').click();
  await expect(findText(page, 'Can’t reach Sheaf')).toBeVisible();
  await page.unroute('**/files');
  await findButton(page, 'Back').click();
  await page.goto(`/runs/${run.id}`);

  await expect(findNoteField(page)).toHaveValue('Confirmed by phone.');
  await findButton(page, 'Finish step 2').click();
  await findButton(page, `Open ${PHOTO.name}`).click();
  expect((await readDownload(page, 'Share or save')).equals(PHOTO.buffer)).toBe(true);
});

test('a step whose response was lost is logged once', async ({ openApp, mia, run }) => {
  const page = await openApp(mia, `/runs/${run.id}`);
  await fillStep(page);
  await page.route('**/steps', (route) => route.fetch().then(() => route.abort()));
  await findButton(page, 'Finish step 2').click();
  await expect.poll(async () => (await mia.get(`/runs/${run.id}`)).status).toBe('done');
  await page.reload();
  await expect(findText(page, 'Confirmed by phone.')).toHaveCount(1);
});

test('a run that was only listed opens offline', async ({ openApp, mia, run }) => {
  const page = await openApp(mia, '/templates');
  await expect(findText(page, 'Next: Collect bank details')).toBeVisible();
  await page.context().setOffline(true);
  await findButton(page, new RegExp(`${run.name}.*Next`)).click();
  await expect(findText(page, 'Active since 2011.')).toBeVisible();
});

test('an abandoned run shows its reason in the work record', async ({ openApp, mia, run }) => {
  const page = await openApp(mia, `/runs/${run.id}`);
  await findButton(page, 'More actions').click();
  await findButton(page, 'Abandon run').click();
  await page.getByLabel('Reason').fill('They withdrew.');
  await page.getByRole('dialog', { name: 'Abandon this run?' }).getByLabel('Abandon run').click();
  await findButton(page, 'More actions').click();
  await findButton(page, 'Work record').click();
  await expect(findButton(page, /Abandoned, 1 of 2 steps.*They withdrew/)).toBeVisible();
});

test('a reminder is set from the menu of a run', async ({ openApp, mia, run }) => {
  const page = await openApp(mia, `/runs/${run.id}`);
  await findButton(page, 'More actions').click();
  await findButton(page, 'Remind me').click();
  await findButton(page, 'Set reminder').click();
  await expect.poll(async () => JSON.stringify(await mia.get('/reminders'))).toContain(run.id);
});

test('a superior follows a report from their record', async ({ openApp, owner, mia }) => {
  const page = await openApp(owner, `/records/${mia.id}`);
  await findButton(page, 'Follow').click();
  await expect(findButton(page, 'Following')).toBeVisible();
});

test('the team view shows a step as it is finished', async ({ openApp, owner, mia, template }) => {
  const run = await mia.post('/runs', { templateId: template.id });
  const page = await openApp(owner, '/team');
  await expect(findText(page, '0 of 2')).toBeVisible();
  await mia.post(`/runs/${run.id}/steps`, { order: 1, note: 'Active since 2011.' });
  await expect(findText(page, '1 of 2')).toBeVisible();
});

test("a superior exports a report's record as CSV", async ({ openApp, owner, mia, template }) => {
  await startRunAtStep2(mia, template, '=供应商');
  const page = await openApp(owner, '/templates');
  await findButton(page, 'My team').click();
  await findButton(page, 'Work record of Mia Torres').click();
  expect(String(await readDownload(page, 'Export as CSV'))).toContain(`"'=供应商"`);
});

test('the builder saves steps in the order shown', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/templates');
  await findButton(page, 'Create a template').click();
  await page.getByLabel('Template name').fill('Stocktake');
  await page.getByLabel('Title of step 1').fill('Sign');
  await findButton(page, 'Add step').click();
  await page.getByLabel('Title of step 2').fill('Count');
  await findButton(page, 'Move step 2 up').click();
  await findButton(page, 'Save template').click();
  await findText(page, '2 steps').click();
  await expect(findText(page, /^(Sign|Count)$/)).toHaveText(['Count', 'Sign']);
});

test('closing the builder with changes asks first', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/templates');
  await findButton(page, 'New template').click();
  await page.getByLabel('Template name').fill('Stocktake');
  await findButton(page, 'Close').click();
  await expect(findText(page, 'Discard your changes?')).toBeVisible();
});
