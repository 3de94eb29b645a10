import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getPhoneTimeZone } from '../../formatting/dates';
import { findRequests, mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { ACCOUNT } from '../../test/resetApp';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const waitForChange = (body) =>
  waitFor(() => expect(findRequests('PATCH /notification-settings')[0]?.body).toEqual(body));

beforeEach(async () => {
  mockRequest('GET /notification-settings', {
    timeZone: 'Antarctica/Troll',
    emailEnabled: true,
    followOwnDocuments: true,
    digestTime: '08:00',
    quietHoursEnabled: false,
    quietHoursStart: '22:00',
    quietHoursEnd: '07:00',
  });
  mockRequest('PATCH /notification-settings', {});
  mockRequest('GET /me', ACCOUNT);
  renderScreen(<NotificationSettingsScreen />);
  await screen.findByText('Quiet hours');
});

it('saves only the switch that changed', async () => {
  await pressButton('Follow documents I create', 'switch');
  await waitForChange({ followOwnDocuments: false });
});

it('saves the time of the daily email as a wall-clock time', async () => {
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', new Date(2024, 0, 15, 7, 5));
  await waitForChange({ digestTime: '07:05' });
});

it('offers the time zone of the phone', async () => {
  await pressButton('Use it');
  await waitForChange({ timeZone: getPhoneTimeZone() });
});

it('finds a time zone by its city', async () => {
  const items = ['America/New_York', 'Europe/Berlin'].map((id) => ({ id, utcOffset: '+00:00' }));
  mockRequest('GET /time-zones', { items });
  await pressButton(/^Time zone/);
  fireEvent.changeText(await screen.findByLabelText('Search cities'), 'new york');
  await screen.findByText('New York');
  expect(screen.queryByText('Berlin')).toBeNull();
});
