import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { showOverlay } from '../../stores/overlays';
import { expireSession, useMembership } from '../../stores/session';
import { renderScreen } from '../../test/renderScreen';
import { Sheet } from './Sheet';

function MemberSheet() {
  return <Sheet title={useMembership().displayName} />;
}

async function openSheet() {
  renderScreen(null);
  act(() => void showOverlay(MemberSheet));
  await screen.findByText('Maya Chen');
}

it('removes a sheet that reads the membership when the session expires', async () => {
  await openSheet();
  await act(expireSession);
  expect(screen.queryByText('Maya Chen', { includeHiddenElements: true })).toBeNull();
});

it('dismisses the keyboard when a sheet opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openSheet();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
