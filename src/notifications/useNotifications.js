import { useEffect } from 'react';

import { refreshPermission } from './permission';

export function useNotifications() {
  useEffect(() => void refreshPermission(), []);
}
