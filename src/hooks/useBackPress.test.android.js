import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { create } from 'zustand';

import { FindBar } from '../components/documents/FindBar';
import { useFind } from '../components/documents/useFind';
import { pickFolder } from '../components/items/FolderPickerSheet';
import { Sheet } from '../components/overlays/Sheet';
import { promptForText } from '../components/overlays/TextPromptSheet';
import { Button } from '../components/ui/Button';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { showOverlay } from '../stores/overlays';
import { useSession } from '../stores/session';
import { pressBackButton } from '../test/backButton';
import { mockRequest } from '../test/mockServer';
import { pressButton, renderScreen } from '../test/renderScreen';
import { useScreenBackPress } from './useBackPress';

jest.useFakeTimers();

// `BackHandler` calls it when no listener handles the press.
const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

const openSheet = (title) => act(async () => void showOverlay(Sheet, { title }));

describe('a sheet', () => {
  beforeEach(() => renderScreen(null));

  async function typeIntoPrompt() {
    const options = { title: 'Rename', label: 'Name', submitLabel: 'Save', onSubmit: jest.fn() };
    await act(async () => void promptForText(options));
    fireEvent.changeText(screen.getByLabelText('Name'), 'Lease');
  }

  it('closes, and leaves the one beneath it open', async () => {
    await openSheet('Lower');
    await openSheet('Upper');
    await pressBackButton();
    expect(screen.queryByText('Upper')).toBeNull();
    expect(screen.getByText('Lower')).toBeOnTheScreen();
  });

  it('passes on a press during its closing animation', async () => {
    await openSheet('Options');
    await pressBackButton();
    await pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it('asks before it discards typed text', async () => {
    await typeIntoPrompt();
    await pressBackButton();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps typed text when a second press dismisses the question', async () => {
    await typeIntoPrompt();
    await pressBackButton();
    await pressBackButton();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lease');
  });

  it('does not ask about text that it has just saved', async () => {
    await typeIntoPrompt();
    await pressButton('Save');
    await pressBackButton();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});

describe('the folder picker', () => {
  beforeEach(async () => {
    const folder = { path: [], allowedActions: [], items: [] };
    const items = [{ type: 'folder', id: 'legal', title: 'Legal' }];
    mockRequest('GET /folders/root', { ...folder, id: 'root', name: 'Documents', items });
    mockRequest('GET /folders/legal', { ...folder, id: 'legal', name: 'Legal' });
    renderScreen(null);
    await act(async () => void pickFolder({ title: 'Move to', confirmLabel: 'Move' }));
  });

  it('goes up from a subfolder', async () => {
    await pressButton(/Legal/);
    await screen.findByText('No subfolders');
    await pressBackButton();
    expect(await screen.findByRole('button', { name: /Legal/ })).toBeOnTheScreen();
  });

  it('closes at the root', async () => {
    await screen.findByText('Legal');
    await pressBackButton();
    expect(screen.queryByText('Move to')).toBeNull();
  });
});

describe('a screen', () => {
  it('leaves the press to a sheet that opened before it listened', async () => {
    const onPress = jest.fn();
    const useIsListening = create(() => false);
    function ListeningScreen() {
      useScreenBackPress(useIsListening(), onPress);
      return null;
    }
    renderScreen(<ListeningScreen />);
    await openSheet('Options');
    act(() => useIsListening.setState(true));
    await pressBackButton();
    expect(onPress).not.toHaveBeenCalled();
  });

  it('ends a search before it leaves the tab', async () => {
    mockRequest('GET /saved-searches', { items: [] });
    mockRequest('GET /recently-viewed', { items: [] });
    renderScreen(<SearchScreen />);
    fireEvent(screen.getByLabelText('Search'), 'focus');
    await screen.findByRole('button', { name: 'Cancel' });
    await pressBackButton();
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  it('returns from the sign-in code to the email', async () => {
    useSession.setState(useSession.getInitialState());
    mockRequest('POST /auth/code', null);
    renderScreen(<SignInScreen />);
    fireEvent.changeText(screen.getByLabelText('Work email'), 'maya@example.com');
    await pressButton('Email me a code');
    await screen.findByLabelText('Code');
    await pressBackButton();
    expect(screen.getByLabelText('Work email')).toHaveDisplayValue('maya@example.com');
  });
});

describe('find in document', () => {
  function FindScreen({ searchQuery }) {
    const find = useFind(searchQuery);
    return find.isOpen ? <FindBar find={find} /> : <Button label="Find" onPress={find.openFind} />;
  }

  it('closes when the member opened it', async () => {
    renderScreen(<FindScreen />);
    await pressButton('Find');
    await pressBackButton();
    expect(screen.queryByLabelText('Find in document')).toBeNull();
  });

  it('passes on the press when a search hit opened it', async () => {
    renderScreen(<FindScreen searchQuery="rent" />);
    await pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
