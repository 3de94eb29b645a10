import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';

export function SearchScreen() {
  return <Screen header={<TabHeader title="Search" />} />;
}
