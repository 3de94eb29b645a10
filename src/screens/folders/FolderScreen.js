import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';

export function FolderScreen() {
  return <Screen header={<TabHeader title="Folder" />} />;
}
