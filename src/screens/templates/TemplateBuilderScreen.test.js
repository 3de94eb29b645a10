import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { findRequests, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { buildTemplate, STEPS } from '../../test/workFixtures';
import { TemplateBuilderScreen } from './TemplateBuilderScreen';

const listTitles = () => screen.getAllByLabelText(/^Title of step/).map(({ props }) => props.value);
const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function openBuilder(params, template = buildTemplate()) {
  mockRequest('GET /templates/onboarding', template);
  renderScreen(<TemplateBuilderScreen />, params);
  await screen.findByLabelText('Template name');
}

async function saveTemplate(methodAndUrl) {
  mockRequest(methodAndUrl, buildTemplate());
  await pressButton('Save template');
  await screen.findByText('Template saved');
  return findRequests(methodAndUrl).at(-1).body;
}

it('creates a template from the steps entered', async () => {
  await openBuilder({});
  enterText('Template name', 'Audit');
  enterText('Title of step 1', 'Count');
  await pressButton('Add step');
  enterText('Title of step 2', 'Sign');
  enterText('Guidance for step 2', 'In ink');
  fireEvent.press(screen.getAllByRole('switch', { name: 'Needs an attachment' })[1]);
  expect(await saveTemplate('POST /templates')).toMatchObject({
    name: 'Audit',
    steps: [
      { title: 'Count', guidance: '', needsAttachment: false },
      { title: 'Sign', guidance: 'In ink', needsAttachment: true },
    ],
  });
});

it('shows an error beside each empty required field', async () => {
  await openBuilder({});
  await pressButton('Save template');
  expect(await screen.findByText('Give the template a name.')).toBeOnTheScreen();
  expect(screen.getByText('Give this step a title.')).toBeOnTheScreen();
});

it('saves reordered steps to the edited template', async () => {
  await openBuilder({ id: 'onboarding' });
  await pressButton('Move step 2 up');
  const { steps } = await saveTemplate('PATCH /templates/onboarding');
  expect(steps.map(({ title }) => title)).toEqual(['Collect bank details', 'Check the register']);
});

it('puts a removed step back at its index on Undo', async () => {
  await openBuilder({ id: 'onboarding' });
  await pressButton('Remove step 1');
  expect(listTitles()).toEqual(['Collect bank details']);
  await pressButton('Undo');
  expect(listTitles()).toEqual(['Check the register', 'Collect bank details']);
});

it('saves a duplicate as a new template', async () => {
  await openBuilder({ copyOf: 'onboarding' });
  expect((await saveTemplate('POST /templates')).name).toBe('Supplier onboarding (copy)');
});

it('keeps the form open when the save fails', async () => {
  await openBuilder({ id: 'onboarding' });
  enterText('Template name', 'Vendor onboarding');
  await pressButton('Save template');
  await screen.findByText(/Can’t reach Sheaf/);
  expect(router.back).not.toHaveBeenCalled();
});

it('saves the changes made after a create that got no answer', async () => {
  await openBuilder({ copyOf: 'onboarding' });
  await pressButton('Save template');
  await screen.findByText(/Can’t reach Sheaf/);
  const { id } = findRequests('POST /templates')[0].body;
  mockRequest('POST /templates', buildTemplate({ id }));
  enterText('Template name', 'Audit');
  expect((await saveTemplate(`PATCH /templates/${id}`)).name).toBe('Audit');
});

it('replaces a cached template with the newer one before any edit', async () => {
  await openBuilder({ id: 'onboarding' });
  screen.unmount();
  const newer = buildTemplate({ name: 'Renamed', updatedAt: '2026-02-01T09:00:00Z' });
  await openBuilder({ id: 'onboarding' }, newer);
  await waitFor(() => expect(screen.getByLabelText('Template name')).toHaveDisplayValue('Renamed'));
});

it('names the limit in place of Add step at 100 steps', async () => {
  await openBuilder({ id: 'onboarding' }, buildTemplate({ steps: Array(100).fill(STEPS[0]) }));
  expect(screen.getByText('A template can have up to 100 steps.')).toBeOnTheScreen();
});
