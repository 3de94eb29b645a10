import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { OFFLINE_MESSAGE } from '../../api/errors';
import { useConnection } from '../../stores/connection';
import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { buildApproval, mockReview } from '../../test/reviewFixtures';
import { ApprovalScreen } from './ApprovalScreen';

function openApproval(allowedActions, lastDecidedVersion) {
  mockReview({ approvals: [buildApproval({ allowedActions })], lastDecidedVersion });
  renderScreen(<ApprovalScreen />, { id: 'terms' });
}

it('offers no decision to a member who was not asked', async () => {
  openApproval([]);
  await screen.findByText('Approval of v7');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('needs a comment to request changes', async () => {
  openApproval(['decide']);
  await pressButton('Request changes');
  expect(await screen.findByRole('button', { name: 'Request changes to v7' })).toBeDisabled();
});

it('keeps the comment when the decision returns 409', async () => {
  mockRefusal('POST /approvals/approval/decisions', 409, 'approval_cancelled', 'It was cancelled.');
  openApproval(['decide']);
  await pressButton('Request changes');
  fireEvent.changeText(await screen.findByLabelText('What needs to change?'), 'Use 40 days');
  await pressButton('Request changes to v7');
  await screen.findByText('It was cancelled.');
  expect(screen.getByDisplayValue('Use 40 days')).toBeOnTheScreen();
});

it('blocks a decision offline', async () => {
  openApproval(['decide']);
  await screen.findByText('Approval of v7');
  act(() => useConnection.setState({ isOnline: false }));
  await pressButton('Approve');
  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

it('compares with the version that the approver last decided on', async () => {
  openApproval(['decide'], 5);
  await pressButton('Compare');
  expect(router.push).toHaveBeenCalledWith('/documents/terms/compare?from=5&to=7');
});

it('reminds a waiting approver', async () => {
  mockRequest('POST /approvals/approval/remind', {});
  openApproval(['remind', 'cancel']);
  await pressButton('Remind Liam Okafor');
  await screen.findByText('Reminded Liam Okafor');
  expect(findRequests('POST /approvals/approval/remind')[0].body).toEqual({ memberId: 'liam' });
});
