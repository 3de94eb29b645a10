import { Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Linking, TextInput } from 'react-native';

import { useSession } from '../stores/session';
import { MemberLayout } from './MemberLayout';
import { usePendingLink } from './pendingLink';
import { redirectSystemPath } from './systemLinks';

jest.unmock('expo-router');
jest.unmock('expo-router/react-navigation');

function receiveLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(() => listener({ url }));
}

function renderSignedOut(initialUrl) {
  useSession.setState(useSession.getInitialState());
  usePendingLink.setState({ href: null });
  const routeComponents = {
    '+native-intent': { redirectSystemPath },
    _layout: () => <Stack />,
    '(app)/_layout': MemberLayout,
    '(app)/index': () => null,
    '(app)/d/[slug]': () => null,
    '(auth)/sign-in': () => <TextInput aria-label="Code" />,
  };
  renderRouter(routeComponents, { initialUrl });
}

it('keeps a link that launches the app signed out', () => {
  renderSignedOut('/d/k3x9');
  expect(screen).toHavePathname('/sign-in');
  expect(usePendingLink.getState().href).toBe('/d/k3x9');
});

it('returns to the open sign-in screen when a link arrives', async () => {
  renderSignedOut('/');
  await receiveLink('sheaf://d/k3x9');
  expect(screen.getAllByLabelText('Code', { includeHiddenElements: true })).toHaveLength(1);
});

it('keeps a link that arrives during sign-in', async () => {
  renderSignedOut('/');
  await receiveLink('sheaf://d/k3x9');
  expect(usePendingLink.getState().href).toBe('/d/k3x9');
});
