import { Stack } from 'expo-router';

export function FoldersLayout() {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      {/* One screen per folder id, so that `dismissTo` pops to an ancestor that is in the stack. */}
      <Stack.Screen dangerouslySingular name="[id]" />
    </Stack>
  );
}
