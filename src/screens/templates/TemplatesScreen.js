import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';

export function TemplatesScreen() {
  return <Screen header={<TabHeader title="Templates" />} />;
}
