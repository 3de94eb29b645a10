export function defineBackgroundSync() {}
