export function useOfflineSync() {}
