import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { hasUnsentWork } from '../../offline/localValues';
import { useConnection } from '../../stores/connection';
import { invalidateResources } from '../../stores/resources';
import { createDocumentDetail, installPageMock } from '../../test/documentFixtures';
import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import { restoreAccess, revokeAccess } from '../../test/offlineFixtures';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { MEMBERSHIP } from '../../test/resetApp';
import { EditorScreen } from './EditorScreen';

const SAVE = 'POST /documents/terms/versions';
const EDITED_HTML = '<p>Net 45</p>';
const NEWER = createDocumentDetail({ currentVersion: 6, contentHtml: '<p>Net 60</p>' });

let page;

async function openEditor() {
  page = installPageMock();
  renderScreen(<EditorScreen />, { id: 'terms' });
  await page.startPage();
}

async function reopenEditor() {
  screen.unmount();
  await openEditor();
}

async function submitSaveSheet() {
  await pressButton('Save');
  await screen.findByText(/external share/);
  await pressButton('Save version');
}

function receiveNewerVersion() {
  mockRequest('GET /documents/terms', NEWER);
  act(invalidateResources);
}

beforeEach(async () => {
  mockRequest('GET /documents/terms', createDocumentDetail());
  mockRequest('GET /documents/terms/save-impact', { outsideLinkCount: 2, cancelsApproval: true });
  await openEditor();
});

it('says what a save affects before saving', async () => {
  await page.editHtml(EDITED_HTML);

  await pressButton('Save');

  expect(await screen.findByText('2 external shares will show the new version.')).toBeOnTheScreen();
  expect(screen.getByText('Saving cancels the pending approval.')).toBeOnTheScreen();
});

it('keeps no draft after a save', async () => {
  mockRequest(SAVE, { number: 6 });
  await page.editHtml(EDITED_HTML);
  await submitSaveSheet();
  await waitFor(() => expect(router.back).toHaveBeenCalled());

  await reopenEditor();

  expect(page.getLastLoad().html).toBe('<p>Net 30</p>');
});

it('keeps the draft when the save returns 409', async () => {
  mockRefusal(SAVE, 409, 'stale_version');
  await page.editHtml(EDITED_HTML);
  await submitSaveSheet();
  await screen.findByText('Someone saved a newer version');
  await pressButton('Not now');

  await reopenEditor();

  expect(page.getLastLoad().html).toBe(EDITED_HTML);
});

it('resends the same id after a lost connection', async () => {
  await page.editHtml(EDITED_HTML);
  await submitSaveSheet();
  await screen.findByText(/Can’t reach Sheaf/);

  await pressButton('Save version');

  await waitFor(() => expect(findRequests(SAVE)).toHaveLength(2));
  expect(findRequests(SAVE)[1].body).toEqual(findRequests(SAVE)[0].body);
});

it('loads a newer version while nothing is edited', async () => {
  receiveNewerVersion();

  await waitFor(() => expect(page.getLastLoad().html).toBe(NEWER.contentHtml));
});

it('reports a known conflict without asking for a change note', async () => {
  await page.editHtml(EDITED_HTML);
  receiveNewerVersion();
  await screen.findByText('v6 was saved while you were editing v5.');

  await pressButton('Save');

  expect(await screen.findByText('Someone saved a newer version')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Change note')).toBeNull();
});

it("resends a save when the newer version is the member's own", async () => {
  await page.editHtml(EDITED_HTML);
  mockRequest('GET /documents/terms', { ...NEWER, updatedBy: { id: MEMBERSHIP.memberId } });
  act(invalidateResources);
  await screen.findByText('v6 was saved while you were editing v5.');

  await submitSaveSheet();

  await waitFor(() => expect(findRequests(SAVE)).toHaveLength(1));
});

it('saves on the version that the edit started from', async () => {
  await page.editHtml(EDITED_HTML);
  await pressButton('Save');
  receiveNewerVersion();
  await screen.findByText('v6 was saved while you were editing v5.', {
    includeHiddenElements: true,
  });

  await pressButton('Save version');

  await waitFor(() => expect(findRequests(SAVE)[0].body.baseVersion).toBe(5));
});

describe('after a conflict is resolved', () => {
  beforeEach(async () => {
    mockRefusal(SAVE, 409, 'stale_version');
    await page.editHtml(EDITED_HTML);
    await pressButton('Save');
    fireEvent.changeText(await screen.findByLabelText('Change note'), 'Longer terms');
    await screen.findByText(/external share/);
    mockRequest('GET /documents/terms', NEWER);
    await pressButton('Save version');
    await pressButton('Copy my text and reopen');
    await waitFor(() => expect(page.getLastLoad().html).toBe(NEWER.contentHtml));
    mockRequest(SAVE, { number: 7 });
    await page.editHtml('<p>Net 75</p>');
    await submitSaveSheet();
  });

  it('saves with the change note of the refused save', () => {
    expect(findRequests(SAVE)[1].body).toMatchObject({ baseVersion: 6, note: 'Longer terms' });
  });

  it.each([
    ['Discard', false],
    ['Keep draft', true],
  ])('asks about the earlier draft, and obeys %s', async (buttonName, isKept) => {
    await pressButton(buttonName);

    await waitFor(() => expect(router.back).toHaveBeenCalled());
    expect(await hasUnsentWork()).toBe(isKept);
  });
});

it('lets a member who lost the edit role read their draft', async () => {
  await page.editHtml(EDITED_HTML);
  mockRequest('GET /documents/terms', createDocumentDetail({ allowedActions: ['comment'] }));
  act(invalidateResources);

  await pressButton('View draft');
  await page.startPage();

  expect(page.getLastLoad()).toMatchObject({ html: EDITED_HTML, isEditable: false });
});

it('ignores an edit of content that has been replaced', async () => {
  const loadId = page.getLastLoad().id;
  receiveNewerVersion();
  await waitFor(() => expect(page.getLastLoad().html).toBe(NEWER.contentHtml));

  await page.postToApp({ type: 'change', loadId, html: EDITED_HTML });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('restores the edited text after the system ends the WebView process', async () => {
  await page.editHtml(EDITED_HTML);

  act((await page.findWebView()).props.onContentProcessDidTerminate);
  await page.startPage();

  expect(page.getLastLoad().html).toBe(EDITED_HTML);
});

it('opens no save sheet while offline', async () => {
  await page.editHtml(EDITED_HTML);
  act(() => useConnection.setState({ isOnline: false }));

  await pressButton('Save');

  expect(await screen.findByText("You're offline; changes can't be saved")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Change note')).toBeNull();
});

describe('when the document is trashed during an edit', () => {
  async function restoreDocument() {
    mockRequest('GET /documents/terms', createDocumentDetail());
    mockRequest('GET /documents/terms/versions/5', createDocumentDetail());
    act(invalidateResources);
    await page.startPage();
  }

  beforeEach(async () => {
    await page.editHtml(EDITED_HTML);
    mockRefusal('GET /documents/terms', 403, 'no_access');
    act(invalidateResources);
    await screen.findByRole('button', { name: 'View draft' });
  });

  it('offers the typed text', async () => {
    await pressButton('View draft');
    await page.startPage();

    expect(page.getLastLoad().html).toBe('<p>… 45</p>');
  });

  it('loads the draft once the document is restored', async () => {
    await act(() => revokeAccess('terms'));
    await restoreDocument();

    await act(restoreAccess);
    await page.startPage();

    expect(page.getLastLoad().html).toBe(EDITED_HTML);
  });

  it('keeps both the draft and text typed before it was restored', async () => {
    await restoreDocument();
    await page.editHtml('<p>Net 90</p>');

    await act(restoreAccess);
    await page.startPage();

    expect(page.getLastLoad().html).toBe('<p>Net 90</p>');
    expect(screen.getByText('Your changes to v5 are kept as a draft.')).toBeOnTheScreen();
  });
});
