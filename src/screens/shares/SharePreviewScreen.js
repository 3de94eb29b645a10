import { useLocalSearchParams } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DetailHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { RecipientPreview } from '../../components/shares/RecipientPreview';

export function SharePreviewScreen() {
  const { id } = useLocalSearchParams();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen header={<DetailHeader subtitle="Uses no opener and isn’t tracked" title="Preview" />}>
      <RecipientPreview shareId={id} style={{ flex: 1, marginBottom: bottom }} />
    </Screen>
  );
}
