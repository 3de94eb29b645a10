import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '../components/overlays/OverlayHost';
import { useUnsavedGuard } from '../hooks/useUnsavedGuard';
import { DetailFolderScreen, FolderScreen } from '../screens/folders/FolderScreen';
import { pressBackButton } from '../test/backButton';
import { mockRequest } from '../test/mockServer';
import { pressButton } from '../test/renderScreen';
import { FoldersLayout } from './FoldersLayout';

jest.unmock('expo-router');
jest.unmock('expo-router/react-navigation');

function Layout() {
  return (
    <GestureHandlerRootView>
      <OverlayHost>
        <Stack />
      </OverlayHost>
    </GestureHandlerRootView>
  );
}

function UnsavedForm() {
  useUnsavedGuard(true);
  return null;
}

function mockFolder(id, name, fields) {
  const folder = { id, name, path: [], allowedActions: [], items: [], ...fields };
  mockRequest(`GET /folders/${id}`, folder);
}

const createFolderRow = (id, title) => ({
  type: 'folder',
  id,
  title,
  itemCount: 1,
  updatedAt: '2027-01-07T09:00:00Z',
  allowedActions: ['delete'],
});
const pushScreen = (href) => act(async () => router.push(href));

beforeEach(async () => {
  mockFolder('root', 'Documents', { isRoot: true, items: [createFolderRow('legal', 'Legal')] });
  mockFolder('legal', 'Legal', { items: [createFolderRow('signed', 'Signed')] });
  mockFolder('signed', 'Signed', { path: [{ id: 'legal', name: 'Legal' }] });
  const routeComponents = {
    _layout: Layout,
    'folders/_layout': FoldersLayout,
    'folders/index': FolderScreen,
    'folders/[id]': FolderScreen,
    'browse/[id]': DetailFolderScreen,
    form: UnsavedForm,
  };
  renderRouter(routeComponents, { initialUrl: '/folders' });
  await pressButton(/^Legal/);
  await screen.findByText('Signed');
});

describe('a folder', () => {
  it('returns to its parent in the Documents tab', async () => {
    await pressButton(/^Signed/);
    await pressBackButton();
    expect(screen).toHavePathname('/folders/legal');
  });

  it('returns to the screen that opened it as a detail screen', async () => {
    await pushScreen('/browse/root');
    await pressBackButton();
    expect(screen).toHavePathname('/folders/legal');
  });
});

describe('selection mode', () => {
  beforeEach(async () => {
    await pressButton('Folder options');
    await pressButton('Select items');
    await screen.findByText('0 selected');
  });

  it('ends, and the folder stays open', async () => {
    await pressBackButton();
    expect(screen.queryByText('0 selected')).toBeNull();
    expect(screen).toHavePathname('/folders/legal');
  });

  it('leaves the press to a screen above it', async () => {
    await pushScreen('/browse/root');
    await pressBackButton();
    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });
});

describe('an unsaved form', () => {
  beforeEach(async () => {
    await pushScreen('/form');
    await pressBackButton();
    await screen.findByText('Discard your changes?');
  });

  it('closes after Discard', async () => {
    await pressButton('Discard');
    expect(screen).toHavePathname('/folders/legal');
  });

  it('stays open when a second press dismisses the question', async () => {
    await pressBackButton();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen).toHavePathname('/form');
  });
});
