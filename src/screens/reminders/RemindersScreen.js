import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';

export function RemindersScreen() {
  return <Screen header={<TabHeader title="Reminders" />} />;
}
