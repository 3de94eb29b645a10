import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { buildRun, createPage } from '../../test/workFixtures';
import { TeamScreen } from './TeamScreen';

const MIA = { id: 'mia', displayName: 'Mia Torres', status: 'active', currentRun: null };

function openTeam(reports) {
  mockRequest('GET /team', createPage(reports));
  renderScreen(<TeamScreen />);
}

it("opens a report's current run", async () => {
  openTeam([{ ...MIA, currentRun: buildRun(), openRunCount: 1 }]);
  await pressButton(/Supplier onboarding/);
  expect(router.push).toHaveBeenCalledWith('/runs/run-1');
});

it('opens the record of a report without a run', async () => {
  openTeam([MIA]);
  await pressButton(/Mia Torres/);
  expect(router.push).toHaveBeenCalledWith('/records/mia');
});

it('lists a removed member as a former one', async () => {
  openTeam([{ ...MIA, status: 'removed' }]);
  expect(await screen.findByText('Former members')).toBeOnTheScreen();
});
