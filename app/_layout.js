export { RootLayout as default } from '../src/navigation/RootLayout';
export { CrashScreen as ErrorBoundary } from '../src/screens/errors/CrashScreen';
