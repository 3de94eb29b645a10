import { useLocalSearchParams } from 'expo-router';

import { getTemplateResource, getTemplatesResource } from '../../api/templates';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { useListedResource } from '../../hooks/useListedResource';
import { TemplateBuilder } from './TemplateBuilder';

/** Edits the template `id`, or creates one, from a copy of the template `copyOf` if it is given. */
export function TemplateBuilderScreen() {
  const { id, copyOf } = useLocalSearchParams();
  const sourceId = id ?? copyOf;
  const source = useListedResource(
    sourceId ? getTemplateResource(sourceId) : null,
    getTemplatesResource(),
    sourceId,
  );
  const header = (
    <DetailHeader
      backIcon="close"
      backLabel="Close"
      title={id ? 'Edit template' : 'New template'}
    />
  );

  if (sourceId && !source.data) {
    return (
      <Screen header={header}>
        <ResourceView resource={source} />
      </Screen>
    );
  }
  return <TemplateBuilder editedId={id} header={header} source={source.data} />;
}
