import { createEmailAddress } from './support/ApiUser';
import { expect, findButton, findText, openTab, test } from './support/fixtures';
import { buildPdf, findHit, getSearchField } from './support/search';
import { listEmails } from './support/server';
import { chooseFiles, signInWithCode } from './support/steps';

const createPdf = (name, text) => ({ name, mimeType: 'application/pdf', buffer: buildPdf(text) });

test('a colleague finds an uploaded file, follows it, and sees its next version live', async ({
  openApp,
}) => {
  test.slow();
  const liamEmail = createEmailAddress('Liam Okafor');
  const maya = await openApp(null);
  const liam = await openApp(null);

  await test.step('the Owner creates a company and invites a colleague', async () => {
    await signInWithCode(maya, createEmailAddress('Maya Chen'));
    await maya.getByLabel('Your name').fill('Maya Chen');
    await maya.getByLabel('Company name').fill('Acme Trial');
    await findButton(maya, 'Create company').click();
    await openTab(maya, 'Documents');
    await findButton(maya, 'Invite staff').click();
    await maya.getByLabel('Email addresses').fill(liamEmail);
    await findButton(maya, 'Send 1 invite').click();
    await expect.poll(() => listEmails(liamEmail)[0]?.subject).toContain('Maya Chen invited you');
  });

  await test.step('the colleague joins', async () => {
    await signInWithCode(liam, liamEmail);
    await liam.getByLabel('Your name').fill('Liam Okafor');
    await findButton(liam, 'Join Acme Trial').click();
    await expect(findText(liam, 'No activity yet.')).toBeVisible();
  });

  await test.step('the Owner grants a new folder and uploads two files', async () => {
    await findButton(maya, 'Add').click();
    await findButton(maya, 'New folder').click();
    await maya.getByRole('textbox', { name: 'Name' }).fill('Contracts');
    await findButton(maya, 'Create').click();
    await findButton(maya, 'More for Contracts').click();
    await findButton(maya, 'Permissions').click();
    await findButton(maya, 'Add people').click();
    await maya.getByRole('checkbox', { name: 'Liam Okafor' }).click();
    await findButton(maya, 'Add 1 person').click();
    await findButton(maya, 'Back').click();
    await findButton(maya, /^Contracts/).click();
    await expect(findText(maya, 'This folder is empty')).toBeVisible();
    await findButton(maya, 'Add').click();
    await chooseFiles(maya, () => findButton(maya, 'Upload file').click(), [
      createPdf('Carrier terms.pdf', 'The demurrage fee is 90 euros'),
      createPdf('Lease.pdf', 'Rent is due monthly'),
    ]);
    await expect(findButton(maya, /^More for (Carrier terms|Lease)$/)).toHaveCount(2);
  });

  await test.step('the colleague finds one by a word inside it, and follows it', async () => {
    await openTab(liam, 'Search');
    await getSearchField(liam).fill('demurrage');
    await findHit(liam, 'Carrier terms').click();
    await expect(findText(liam, 'Match 1 of 1')).toBeVisible();
    await findButton(liam, 'Follow').click();
    await expect(findText(liam, 'Following Carrier terms')).toBeVisible();
    await findButton(liam, 'Back').click();
    await openTab(liam, 'Home');
  });

  await test.step('the next version arrives on Home', async () => {
    await findButton(maya, /^Carrier terms/).click();
    await chooseFiles(maya, () => findButton(maya, 'Replace').click(), [
      createPdf('Carrier terms.pdf', 'The demurrage fee is 120 euros'),
    ]);
    await findButton(maya, 'Upload and save').click();
    await expect(
      findButton(liam, /^Unread. Maya saved a new version of Carrier terms/),
    ).toBeVisible();
  });
});
