import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';

export function HomeScreen() {
  return <Screen header={<TabHeader title="Home" />} />;
}
