import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { adapters } from '../../adapters/registry';
import { useConnection } from '../../stores/connection';
import { useSession } from '../../stores/session';
import { findRequests, mockRefusal, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { ACCOUNT } from '../../test/resetApp';
import { SignInScreen } from './SignInScreen';

beforeEach(() => {
  useSession.setState(useSession.getInitialState());
  renderScreen(<SignInScreen />);
  fireEvent.changeText(screen.getByLabelText('Work email'), 'maya@example.com');
});

async function enterCode(code) {
  mockRequest('POST /auth/code', null);
  await pressButton('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
}

it('stores the token in secure storage', async () => {
  mockRequest('POST /auth/verify', { token: 'new-token' });
  mockRequest('GET /me', ACCOUNT);
  await enterCode('481 516');
  await waitFor(() => expect(useSession.getState().membership).not.toBeNull());
  expect(await adapters.secureStore.readSecret('sessionToken')).toBe('new-token');
});

it('shows why a code was refused', async () => {
  mockRefusal('POST /auth/verify', 401, 'invalid_code', 'That code is wrong or has expired.');
  await enterCode('000000');
  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

it('does not spend the code again when loading the account fails', async () => {
  mockRequest('POST /auth/verify', { token: 'new-token' });
  await enterCode('481516');
  await screen.findByText(/Can’t reach Sheaf/);
  mockRequest('GET /me', ACCOUNT);
  await pressButton('Sign in');
  await waitFor(() => expect(useSession.getState().membership).not.toBeNull());
  expect(findRequests('POST /auth/verify')).toHaveLength(1);
});

it('offers a retry after a timeout', async () => {
  mockRequest('POST /auth/code', () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED')));
  await pressButton('Email me a code');
  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

it('blocks sign-in while offline', () => {
  act(() => useConnection.setState({ isOnline: false }));
  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeDisabled();
});
