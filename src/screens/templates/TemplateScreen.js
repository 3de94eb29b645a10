import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { startRun } from '../../api/runs';
import { getTemplateResource, getTemplatesResource } from '../../api/templates';
import { Footer } from '../../components/layout/Footer';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StepRow } from '../../components/runs/StepRow';
import {
  describeTemplate,
  hasTemplateMenu,
  setTemplateActive,
  showTemplateMenu,
} from '../../components/templates/templateActions';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { useAction } from '../../hooks/useAction';
import { useListedResource } from '../../hooks/useListedResource';
import { goBack, routes } from '../../navigation/routes';

function TemplateFooter({ template }) {
  // Tapping again after a lost response returns the first run.
  const [runId] = useState(randomUUID);
  const [startAndOpenRun, isStarting] = useAction(async () => {
    const run = await startRun({ id: runId, templateId: template.id });
    router.replace(routes.run(run.id));
  });
  const [activateTemplate, isActivating] = useAction(() => setTemplateActive(template, true));
  return (
    <Footer>
      {template.allowedActions.includes('start') ? (
        <Button icon="play" isBusy={isStarting} label="Start run" onPress={startAndOpenRun} />
      ) : (
        <Button isBusy={isActivating} label="Activate" onPress={activateTemplate} variant="soft" />
      )}
    </Footer>
  );
}

export function TemplateScreen() {
  const { id } = useLocalSearchParams();
  const resource = useListedResource(getTemplateResource(id), getTemplatesResource(), id);
  const template = resource.data;

  const header = (
    <DetailHeader
      subtitle={template && describeTemplate(template)}
      title={template?.name ?? 'Template'}
    >
      {template && hasTemplateMenu(template) ? (
        <IconButton
          icon="dots-vertical"
          label="More actions"
          onPress={() => showTemplateMenu(template, goBack)}
        />
      ) : null}
    </DetailHeader>
  );
  return (
    <Screen footer={template && <TemplateFooter template={template} />} header={header}>
      <ResourceView resource={resource}>
        {({ active, steps }) => (
          <ScreenScrollView resource={resource}>
            {active ? null : (
              <Notice icon="pause-circle-outline" tone="warning">
                This template is inactive, so nobody can start it.
              </Notice>
            )}
            <RowCard>
              {steps.map((step) => (
                <StepRow key={step.order} step={step} />
              ))}
            </RowCard>
          </ScreenScrollView>
        )}
      </ResourceView>
    </Screen>
  );
}
