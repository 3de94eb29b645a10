import Constants from 'expo-constants';

/** The API runs on the computer that serves the bundle. Playwright sets `sheafApiUrl`. */
export function getApiUrl() {
  const hostName = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
  const port = process.env.EXPO_PUBLIC_API_PORT ?? 8000;
  return globalThis.sheafApiUrl ?? `http://${hostName}:${port}`;
}
