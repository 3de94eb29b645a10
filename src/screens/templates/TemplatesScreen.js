import { router } from 'expo-router';

import { getOpenRunsResource } from '../../api/runs';
import { getTemplatesResource } from '../../api/templates';
import { CardList } from '../../components/layout/CardList';
import { ButtonRow } from '../../components/layout/Footer';
import { TabHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { OpenRunRow } from '../../components/runs/OpenRunRow';
import { TemplateRow } from '../../components/templates/TemplateRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { routes } from '../../navigation/routes';
import { combineResources } from '../../stores/combineResources';
import { useMembership } from '../../stores/session';
import { useResource } from '../../stores/useResource';

const openBuilder = () => router.push(routes.newTemplate());

function RecordLinks({ hasTeam }) {
  const { memberId } = useMembership();
  return (
    <ButtonRow>
      <Button
        icon="chart-bar"
        label="My work record"
        onPress={() => router.push(routes.workRecord(memberId))}
        variant="surface"
      />
      {hasTeam ? (
        <Button
          icon="account-group-outline"
          label="My team"
          onPress={() => router.push(routes.team())}
          variant="surface"
        />
      ) : null}
    </ButtonRow>
  );
}

function NoTemplates({ canCreate }) {
  return (
    <EmptyState
      action={canCreate ? { label: 'Create a template', onPress: openBuilder } : undefined}
      icon="clipboard-check-outline"
      message={
        canCreate
          ? 'Write down the steps of a job once, and everyone does it the same way.'
          : 'When a manager writes down the steps of a job, you can start it here.'
      }
      title="No templates yet"
    />
  );
}

function renderRow(item, section) {
  return section.key === 'runs' ? <OpenRunRow run={item} /> : <TemplateRow template={item} />;
}

export function TemplatesScreen() {
  const templates = useResource(getTemplatesResource());
  const runs = useResource(getOpenRunsResource());
  const resource = combineResources(templates, runs);

  const header = (
    <TabHeader title="Templates">
      {templates.data?.canCreate ? (
        <IconButton icon="plus" isFilled label="New template" onPress={openBuilder} />
      ) : null}
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <ResourceView resource={resource}>
        {({ items, canCreate, hasTeam }) => (
          <CardList
            empty={<NoTemplates canCreate={canCreate} />}
            header={<RecordLinks hasTeam={hasTeam} />}
            renderItem={renderRow}
            resource={resource}
            sections={[
              { key: 'runs', title: 'In progress', items: runs.data?.items ?? [] },
              { key: 'active', title: 'Start a run', items: items.filter((item) => item.active) },
              { key: 'inactive', title: 'Inactive', items: items.filter((item) => !item.active) },
            ]}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
