import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { adapters } from '../../adapters/registry';
import { hasUnsentWork, writeLocalValue } from '../../offline/localValues';
import { readStoredResource } from '../../offline/resourceStorage';
import { useConnection } from '../../stores/connection';
import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { buildRun, buildStepLog, createPage } from '../../test/workFixtures';
import { RunScreen } from './RunScreen';

const STEPS_REQUEST = 'POST /runs/run-1/steps';
const PHOTO = { uri: 'file:/cache/1.jpg', name: 'Letter.jpg', mimeType: 'image/jpeg', size: 10 };
const RUN_AT_STEP_2 = buildRun({ stepLogs: [buildStepLog()] });

function openRun(run = buildRun()) {
  mockRequest('GET /runs/run-1', run);
  renderScreen(<RunScreen />, { id: 'run-1' });
}

async function reopenRun(run) {
  await act(async () => screen.unmount());
  openRun(run);
}

async function writeNote(note) {
  await waitFor(() => expect(screen.getByLabelText('Note')).toHaveProp('readOnly', false));
  fireEvent.changeText(screen.getByLabelText('Note'), note);
}

async function takePhoto(photo = PHOTO) {
  adapters.filePicker.takePhoto.mockResolvedValue([photo]);
  await pressButton(/Attach a file/);
  await pressButton('Take a photo');
}

async function fillStep2() {
  openRun(RUN_AT_STEP_2);
  await writeNote('Confirmed by phone.');
  await takePhoto();
  await screen.findByText(PHOTO.name);
}

it('blocks a step without a note and says so', async () => {
  openRun();
  await writeNote('  ');
  expect(screen.getByText('Write a note to finish this step.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish step 1' })).toBeDisabled();
});

it('blocks a step without its required attachment and says so', async () => {
  openRun(RUN_AT_STEP_2);
  await writeNote('Confirmed by phone.');
  expect(screen.getByText('Attach a file to finish this step.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish step 2' })).toBeDisabled();
});

it('moves to an empty next step once the server has logged one', async () => {
  openRun();
  await writeNote('Active since 2011.');
  mockRequest(STEPS_REQUEST, ({ body }) => buildStepLog(body));
  await pressButton('Finish step 1');
  await screen.findByRole('button', { name: 'Finish step 2' });
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

it('keeps the note and photo through a failed upload and a restart', async () => {
  await fillStep2();
  await pressButton('Finish step 2');
  await screen.findByText(/Can’t reach Sheaf/);
  await reopenRun(RUN_AT_STEP_2);
  expect(await screen.findByDisplayValue('Confirmed by phone.')).toBeOnTheScreen();
  expect(screen.getByText(PHOTO.name)).toBeOnTheScreen();
});

it('resends a step with the same id after a restart', async () => {
  openRun();
  await writeNote('Active since 2011.');
  await pressButton('Finish step 1');
  await screen.findByText(/Can’t reach Sheaf/);
  await reopenRun();
  await screen.findByDisplayValue('Active since 2011.');
  await pressButton('Finish step 1');
  await screen.findByText(/Can’t reach Sheaf/);
  const [first, second] = findRequests(STEPS_REQUEST);
  expect(second.body).toEqual({ ...first.body, id: expect.stringMatching(first.body.id) });
});

it('uploads the photo once when the step is sent twice', async () => {
  mockRequest('POST /files', { ref: 'file-1' });
  await fillStep2();
  await pressButton('Finish step 2');
  await screen.findByText(/Can’t reach Sheaf/);
  await pressButton('Finish step 2');
  await waitFor(() => expect(findRequests(STEPS_REQUEST)[1]?.body.fileRef).toBe('file-1'));
  expect(findRequests('POST /files')).toHaveLength(1);
});

it('deletes the copy of the photo once its step is logged', async () => {
  mockRequest('POST /files', { ref: 'file-1' });
  mockRequest(STEPS_REQUEST, ({ body }) => buildStepLog(body));
  await fillStep2();
  await pressButton('Finish step 2');
  await screen.findByText(/Took 1 h/);
  await waitFor(async () => expect(await adapters.fileSystem.getDirectorySize('maya')).toBe(0));
});

it('refuses a file over 50 MB when it is chosen', async () => {
  openRun();
  await writeNote('Active since 2011.');
  await takePhoto({ ...PHOTO, size: 50 * 1024 * 1024 + 1 });
  expect(await screen.findByText('File too large (50 MB max)')).toBeOnTheScreen();
});

it('discards a draft that the server logged without answering', async () => {
  await writeLocalValue('maya', 'draft:run:run-1', buildStepLog());
  openRun(RUN_AT_STEP_2);
  await waitFor(async () => expect(await hasUnsentWork()).toBe(false));
});

it('shows a draft whose step was finished on another phone', async () => {
  await writeLocalValue('maya', 'draft:run:run-1', { id: 'other', order: 1, note: 'My findings' });
  openRun(RUN_AT_STEP_2);
  expect(await screen.findByText(/Step 1 was closed.*My findings/)).toBeOnTheScreen();
});

it('says why a step cannot be finished offline', async () => {
  openRun();
  await writeNote('Active since 2011.');
  act(() => useConnection.setState({ isOnline: false }));
  expect(screen.getByText(/changes can't be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish step 1' })).toBeDisabled();
});

it('opens from the list of runs when the run itself cannot load', async () => {
  mockRequest('GET /runs', createPage([buildRun()]));
  renderScreen(<RunScreen />, { id: 'run-1' });
  expect(await screen.findByText('Check the register')).toBeOnTheScreen();
});

it('shows a superior the run without the form', async () => {
  openRun(buildRun({ member: { id: 'mia', displayName: 'Mia Torres' }, allowedActions: [] }));
  await screen.findByText('Current step');
  expect(screen.queryByLabelText('Note')).toBeNull();
});

it.each([
  ['maya', true],
  ['mia', false],
])("stores the run of %s on Maya's phone: %s", async (memberId, expected) => {
  openRun(buildRun({ member: { id: memberId, displayName: memberId } }));
  await screen.findByText('Check the register');
  expect(Boolean(await readStoredResource('maya', '/runs/run-1'))).toBe(expected);
});

it('abandons the run with the reason entered', async () => {
  mockRequest('POST /runs/run-1/abandon', ({ body }) => {
    const ending = { status: 'abandoned', doneAt: '2026-01-07T09:00:00Z', allowedActions: [] };
    const run = buildRun({ ...ending, abandonReason: body.reason });
    mockRequest('GET /runs/run-1', run);
    return run;
  });
  openRun();
  await pressButton('More actions');
  await pressButton('Abandon run');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'They withdrew.');
  await pressButton('Abandon run');
  expect(await screen.findByText(/Abandoned.*They withdrew/s)).toBeOnTheScreen();
});

it('hands an attachment to the share sheet under a safe name', async () => {
  const file = { ref: 'file-1', name: '..a:b.pdf', mime: 'application/pdf', sizeBytes: 10 };
  openRun(buildRun({ stepLogs: [buildStepLog({ file })] }));
  await pressButton('Open ..a:b.pdf');
  await waitFor(() => expect(adapters.shareSheet.shareFile).toHaveBeenCalled());
  expect(adapters.shareSheet.shareFile.mock.lastCall[0].uri).toMatch(/\/_a_b\.pdf$/);
});

it('explains a run that the viewer cannot read', async () => {
  mockRefusal('GET /runs/run-1', 403, 'no_access');
  renderScreen(<RunScreen />, { id: 'run-1' });
  expect(await screen.findByText('You can’t open this')).toBeOnTheScreen();
});
