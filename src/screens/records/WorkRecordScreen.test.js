import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addWeeks, format } from 'date-fns';

import { adapters } from '../../adapters/registry';
import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { buildRun, buildStepLog, createPage } from '../../test/workFixtures';
import { WorkRecordScreen } from './WorkRecordScreen';

const RECORD_REQUEST = 'GET /members/mia/record';
const DONE_RUN = buildRun({
  status: 'done',
  doneAt: '2026-01-06T10:00:00Z',
  stepLogs: [buildStepLog()],
});

function openRecord({ runs = [DONE_RUN], weekCount = 2 } = {}) {
  const weeks = Array.from({ length: weekCount }, (_, index) => ({
    weekStart: format(addWeeks(new Date(2025, 0, 6), index), 'yyyy-MM-dd'),
    doneCount: index,
    abandonedCount: 1,
  }));
  const summary = { doneCount: 7, abandonedCount: 2, medianDurationSeconds: 12_000, weeks };
  mockRequest(RECORD_REQUEST, createPage(runs, { member: { id: 'mia', displayName: 'Mia' } }));
  mockRequest(`${RECORD_REQUEST}/summary`, summary);
  renderScreen(<WorkRecordScreen />, { memberId: 'mia' });
}

async function chooseDates(firstDay, lastDay) {
  await pressButton('Dates');
  const getPicker = (label) => screen.UNSAFE_getByProps({ label, mode: 'date' });
  fireEvent(getPicker('From'), 'change', firstDay);
  fireEvent(getPicker('To'), 'change', lastDay);
  await pressButton('Show these dates');
}

it('shows the figures of the summary', async () => {
  openRecord();
  for (const label of ['Done: 7', 'Abandoned: 2', 'Median duration: 3 h 20 min']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

it('pages a long chart back from its latest weeks', async () => {
  openRecord({ weekCount: 13 });
  await screen.findByLabelText('Week of 31 Mar 2025: 12 done, 1 abandoned');
  await pressButton('Earlier weeks');
  expect(screen.getAllByLabelText(/^Week of/)).toHaveLength(1);
});

it('expands a run to its step logs', async () => {
  openRecord();
  await pressButton(/Supplier onboarding/);
  expect(await screen.findByText('Active since 2011.')).toBeOnTheScreen();
});

it("requests the chosen days in the phone's time zone", async () => {
  openRecord();
  await chooseDates(new Date(2025, 2, 3), new Date(2025, 2, 9, 23, 30));
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const expected = { from: '2025-03-03', to: '2025-03-09', timeZone };
  await waitFor(() => expect(findRequests(RECORD_REQUEST).at(-1).params).toMatchObject(expected));
});

it('moves the first day back when the last day is set before it', async () => {
  openRecord();
  await chooseDates(new Date(2025, 2, 9), new Date(2025, 2, 3));
  expect(await screen.findByText('3 Mar 2025 – 3 Mar 2025')).toBeOnTheScreen();
});

it('tells an empty period from an empty record', async () => {
  openRecord({ runs: [] });
  await screen.findByText('No runs in this period');
  await pressButton('Show all time');
  expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
});

it('shares the CSV of the chosen period', async () => {
  openRecord();
  await chooseDates(new Date(2025, 2, 3), new Date(2025, 2, 9));
  await screen.findByText('3 Mar 2025 – 9 Mar 2025');
  await pressButton('Export as CSV');
  await waitFor(() => expect(adapters.shareSheet.shareFile).toHaveBeenCalled());
  const [url] = adapters.fileSystem.downloadFile.mock.lastCall;
  expect(url).toMatch(/record\/export\?from=2025-03-03&timeZone=.+&to=2025-03-09$/);
});

it("removes the member's name once access is refused", async () => {
  openRecord();
  await screen.findByText('Mia');
  mockRefusal(RECORD_REQUEST, 403, 'no_access');
  await pressButton('All time');
  await screen.findByText('You can’t open this');
  expect(screen.queryByText('Mia')).toBeNull();
});
