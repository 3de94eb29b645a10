import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { findRequests, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { buildRun, buildStepLog, buildTemplate, createPage } from '../../test/workFixtures';
import { TemplatesScreen } from './TemplatesScreen';

function openTab({ templates = [buildTemplate()], runs = [], ...rights } = {}) {
  mockRequest('GET /templates', createPage(templates, { canCreate: true, ...rights }));
  mockRequest('GET /runs', createPage(runs));
  renderScreen(<TemplatesScreen />);
}

it('shows the next step of a run in progress', async () => {
  openTab({ runs: [buildRun({ stepLogs: [buildStepLog()] })] });
  expect(await screen.findByText('Next: Collect bank details')).toBeOnTheScreen();
});

it('offers no way to create to a member who cannot', async () => {
  openTab({ templates: [], canCreate: false });
  await screen.findByText('No templates yet');
  expect(screen.queryByRole('button', { name: /template/ })).toBeNull();
});

it('opens the team view for a superior', async () => {
  openTab({ hasTeam: true });
  await pressButton('My team');
  expect(router.push).toHaveBeenCalledWith('/team');
});

it('deactivates a template from its menu', async () => {
  mockRequest('PATCH /templates/onboarding', buildTemplate({ active: false }));
  openTab();
  await pressButton('More actions for Supplier onboarding');
  await pressButton('Deactivate');
  await screen.findByText('Template deactivated');
  expect(findRequests('PATCH /templates/onboarding')[0].body).toEqual({ active: false });
});

it('restores a deleted template on Undo', async () => {
  mockRequest('DELETE /templates/onboarding', null);
  mockRequest('POST /templates/onboarding/restore', buildTemplate());
  openTab();
  await pressButton('More actions for Supplier onboarding');
  await pressButton('Delete');
  await pressButton('Undo');
  await waitFor(() => expect(findRequests('POST /templates/onboarding/restore')).toHaveLength(1));
});
