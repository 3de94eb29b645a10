import { backgroundTask } from './src/adapters/backgroundTask';
import { crashReporter } from './src/adapters/crashReporter';
import { deviceAdapters } from './src/adapters/deviceAdapters';
import { notifications } from './src/adapters/notifications';
import { registerApp } from './src/registerApp';

registerApp({
  ...deviceAdapters,
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  backgroundTask,
  crashReporter,
  notifications,
});
