import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { buildApproval, mockReview } from '../../test/reviewFixtures';
import { RequestApprovalScreen } from './RequestApprovalScreen';

const POST_REQUEST = 'POST /documents/terms/approvals';

beforeEach(async () => {
  router.back.mockClear();
  mockReview({ approvals: [buildApproval({ status: 'changes_requested', versionNumber: 5 })] });
  mockRequest(POST_REQUEST, buildApproval());
  renderScreen(<RequestApprovalScreen />, { id: 'terms' });
  await screen.findByText('Liam Okafor');
});

async function submitRequest() {
  await pressButton('Request approval of v7');
  await waitFor(() => expect(router.back).toHaveBeenCalled());
}

it('starts with the approvers of the last round', async () => {
  await submitRequest();
  expect(findRequests(POST_REQUEST)[0].body).toMatchObject({ approverIds: ['liam'] });
});

it('needs an approver', async () => {
  await pressButton('Remove Liam Okafor');
  expect(screen.getByRole('button', { name: 'Request approval of v7' })).toBeDisabled();
});

it('sets a reminder that a result cancels', async () => {
  mockRequest('POST /reminders', {});
  await pressButton('Remind me unless decided', 'switch');
  await submitRequest();
  expect(findRequests('POST /reminders')[0].body).toMatchObject({
    targetId: 'approval',
    cancelTriggers: ['approval_result'],
  });
});

it('reports a failed reminder apart from the request', async () => {
  await pressButton('Remind me unless decided', 'switch');
  await submitRequest();
  expect(screen.getByText(/reminder wasn’t set/)).toBeOnTheScreen();
});

it('shows why a request was refused', async () => {
  mockRefusal(POST_REQUEST, 409, 'stale_version', 'Someone saved a newer version');
  await pressButton('Request approval of v7');
  expect(await screen.findByText('Someone saved a newer version')).toBeOnTheScreen();
});
