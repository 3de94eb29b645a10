import { useLocalSearchParams } from 'expo-router';

import { getOpenRunsResource, getRunResource } from '../../api/runs';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { CurrentStepCard } from '../../components/runs/CurrentStepCard';
import { RunProgress } from '../../components/runs/RunProgress';
import { StepLogRow } from '../../components/runs/StepLogRow';
import { LockedStepRow, StepRow } from '../../components/runs/StepRow';
import { RowCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { formatDate, formatMoment } from '../../formatting/dates';
import { formatRunDuration, RUN_STATUSES } from '../../formatting/runs';
import { joinDetails } from '../../formatting/text';
import { useActiveCardScroll } from '../../hooks/useActiveCardScroll';
import { useListedResource } from '../../hooks/useListedResource';
import { useMarkActivityRead } from '../../hooks/useMarkActivityRead';
import { useMembership } from '../../stores/session';
import { createStyles, spacing } from '../../theme';
import { showRunMenu } from './runMenu';
import { StepFooter } from './StepFooter';
import { useStepForm } from './useStepForm';

function describeRun(run, viewerId) {
  const start = `Started ${formatDate(run.startedAt)}`;
  if (run.member.id !== viewerId) return joinDetails(run.member.displayName, start);
  const isWatched = run.superior && run.status === 'in_progress';
  return joinDetails(start, isWatched && `${run.superior.displayName} sees each step`);
}

function RunOutcome({ run }) {
  const { icon, tone, label } = RUN_STATUSES[run.status];
  const detail = run.status === 'done' ? `Took ${formatRunDuration(run)}` : run.abandonReason;
  return (
    <Notice icon={icon} tone={tone}>
      {`${joinDetails(label, formatMoment(run.doneAt))}\n${detail}`}
    </Notice>
  );
}

function ObsoleteDraftNotice({ draft, onDiscard }) {
  const content = joinDetails(draft.note.trim(), draft.file?.name);
  return (
    <Notice action={{ label: 'Discard', onPress: onDiscard }} icon="pencil-outline" tone="neutral">
      {`Step ${draft.order} was closed before this draft was sent: ${content}`}
    </Notice>
  );
}

function RunSteps({ run, resource, form }) {
  const styles = useStyles();
  const { scrollViewProps, getCardProps } = useActiveCardScroll();
  const isOpen = run.status === 'in_progress';
  const lockedSteps = run.steps.slice(run.completedStepCount + (isOpen ? 1 : 0));

  return (
    <>
      <RunProgress run={run} style={styles.progress} />
      <ScreenScrollView resource={resource} {...scrollViewProps}>
        {isOpen ? null : <RunOutcome run={run} />}
        {run.stepLogs.length > 0 ? (
          <RowCard>
            {run.stepLogs.map((stepLog) => (
              <StepLogRow key={stepLog.id} stepLog={stepLog} />
            ))}
          </RowCard>
        ) : null}
        {form.step ? (
          <CurrentStepCard
            form={form}
            key={form.step.order}
            {...getCardProps(form.step.order, { isRevealed: true })}
          />
        ) : null}
        {isOpen && !form.step ? (
          <RowCard>
            <StepRow isCurrent step={run.steps[run.completedStepCount]} />
          </RowCard>
        ) : null}
        {form.obsoleteDraft ? (
          <ObsoleteDraftNotice draft={form.obsoleteDraft} onDiscard={form.clearDraft} />
        ) : null}
        {lockedSteps.length > 0 ? (
          <RowCard>
            {lockedSteps.map((step) => (
              <LockedStepRow key={step.order} step={step} />
            ))}
          </RowCard>
        ) : null}
      </ScreenScrollView>
    </>
  );
}

export function RunScreen() {
  const { id } = useLocalSearchParams();
  const { memberId } = useMembership();
  const resource = useListedResource(getRunResource(id, memberId), getOpenRunsResource(), id);
  const run = resource.data;
  const form = useStepForm(id, run);
  // A member receives no items about their own run.
  useMarkActivityRead('run', id, run?.member.id === memberId ? undefined : run?.completedStepCount);

  const header = (
    <DetailHeader subtitle={run && describeRun(run, memberId)} title={run?.name ?? 'Run'}>
      {run ? (
        <IconButton
          icon="dots-vertical"
          label="More actions"
          onPress={() => showRunMenu(run, form.clearDraft)}
        />
      ) : null}
    </DetailHeader>
  );
  return (
    <Screen footer={form.step && <StepFooter form={form} />} header={header}>
      <ResourceView resource={resource}>
        {() => <RunSteps form={form} resource={resource} run={run} />}
      </ResourceView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  progress: { marginBottom: spacing.gutter, marginHorizontal: spacing.gutter + spacing.tight },
}));
