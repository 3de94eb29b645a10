import { Stack } from 'expo-router';

export function StackLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
