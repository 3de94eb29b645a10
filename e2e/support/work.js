import { readFileSync } from 'node:fs';

import { findButton } from './fixtures';
import { chooseFiles } from './steps';

export const STEPS = [
  { title: 'Check the company register', guidance: 'Look for overdue filings.' },
  { title: 'Collect bank details', needsAttachment: true },
];

export const PHOTO = {
  name: 'bank-letter.png',
  mimeType: 'image/png',
  buffer: readFileSync('assets/icon.png'),
};

export const createTemplate = (author, name = 'Supplier onboarding', steps = STEPS) =>
  author.post('/templates', { name, steps });

/** Starts a run of `template`, and logs its first step with `note`. */
export async function startRunAtStep2(member, template, note = 'Active since 2011.') {
  const run = await member.post('/runs', { templateId: template.id });
  await member.post(`/runs/${run.id}/steps`, { order: 1, note });
  return run;
}

export const findNoteField = (page) => page.getByRole('textbox', { name: 'Note' });

export async function attachFile(page, file = PHOTO) {
  await findButton(page, /Attach a file/).click();
  await chooseFiles(page, () => findButton(page, 'Choose a file').click(), [file]);
  await findButton(page, 'Remove attachment').waitFor();
}
