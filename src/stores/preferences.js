import { create } from 'zustand';

import { DEVICE_SCOPE, readLocalValue, writeLocalValue } from '../offline/localValues';

export const usePreferences = create(() => ({
  /** @type {'system' | 'light' | 'dark'} */
  theme: 'system',
  folderOrder: { sort: 'updated', direction: 'desc' },
}));

export async function loadPreferences() {
  usePreferences.setState((await readLocalValue(DEVICE_SCOPE, 'preferences')) ?? {});
}

export function updatePreferences(changes) {
  usePreferences.setState(changes);
  return writeLocalValue(DEVICE_SCOPE, 'preferences', usePreferences.getState());
}
