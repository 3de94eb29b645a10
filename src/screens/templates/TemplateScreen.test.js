import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { findRequests, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { buildRun, buildTemplate } from '../../test/workFixtures';
import { TemplateScreen } from './TemplateScreen';

function openTemplate(template = buildTemplate()) {
  mockRequest('GET /templates/onboarding', template);
  renderScreen(<TemplateScreen />, { id: 'onboarding' });
}

it('opens the run that it starts', async () => {
  mockRequest('POST /runs', buildRun());
  openTemplate();
  await pressButton('Start run');
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/runs/run-1'));
});

it('resends a failed start with the same run id', async () => {
  openTemplate();
  await pressButton('Start run');
  await screen.findByText(/Can’t reach Sheaf/);
  await pressButton('Start run');
  await waitFor(() => expect(findRequests('POST /runs')).toHaveLength(2));
  const [first, second] = findRequests('POST /runs');
  expect(second.body.id).toMatch(first.body.id);
});

it('offers Activate in place of Start run on an inactive template', async () => {
  openTemplate(buildTemplate({ active: false, allowedActions: ['edit', 'delete'] }));
  await screen.findByRole('button', { name: 'Activate' });
  expect(screen.queryByRole('button', { name: 'Start run' })).toBeNull();
});
