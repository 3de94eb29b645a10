import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../api/errors';
import { mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { InviteStaffScreen } from './InviteStaffScreen';

it('keeps only the refused addresses in the field', async () => {
  mockRequest('POST /invites', ({ body }) => {
    if (body.email === 'priya@') throw new ApiError('invalid_input', 'email: invalid');
    return {};
  });
  renderScreen(<InviteStaffScreen />);
  fireEvent.changeText(screen.getByLabelText('Email addresses'), 'liam@example.com priya@');
  await pressButton('Send 2 invites');
  await screen.findByText('priya@ isn’t a valid address.');
  expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue('priya@');
});
