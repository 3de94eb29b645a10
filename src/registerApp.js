import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { installAdapters } from './adapters/registry';
import { defineBackgroundSync } from './notifications/backgroundSync';
import { watchSignOut } from './notifications/signOut';

const routeContext = require.context('../app');

function App() {
  return <ExpoRoot context={routeContext} />;
}

export function registerApp(adapters) {
  installAdapters(adapters);
  // No upload outlives the process that picked its file.
  adapters.fileSystem.deleteTemporaryFiles();
  defineBackgroundSync();
  watchSignOut();
  preventAutoHideAsync();
  registerRootComponent(App);
}
