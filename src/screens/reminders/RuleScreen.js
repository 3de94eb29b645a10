import { compareDesc } from 'date-fns';
import { useLocalSearchParams } from 'expo-router';

import { getRuleResource, getTimelineResource } from '../../api/followRules';
import { getSavedSearchesResource } from '../../api/search';
import { ActivityRow } from '../../components/activity/ActivityRow';
import { groupByDay } from '../../components/activity/groupByDay';
import { ProgressLines } from '../../components/activity/ProgressLines';
import { useVideoPrefetch } from '../../components/files/useVideoPrefetch';
import { ButtonRow } from '../../components/layout/Footer';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceList } from '../../components/layout/ResourceList';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { openFollowSheet } from '../../components/reminders/following';
import { describeRule } from '../../components/reminders/labels';
import { unfollowWithUndo } from '../../components/reminders/ruleActions';
import { TargetTile } from '../../components/reminders/TargetTile';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { useAction } from '../../hooks/useAction';
import { openDestination, openTarget } from '../../navigation/destinations';
import { goBack } from '../../navigation/routes';
import { combineResources } from '../../stores/combineResources';
import { useResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';
import { RuleSwitch } from './RuleSwitch';

// The server pages by event id, whose order can differ from that of the timestamps.
const sortByTime = (entries) => [...entries].sort((a, b) => compareDesc(a.at, b.at));

const OPEN_LABELS = {
  document: 'Open document',
  folder: 'Open folder',
  member: 'Work record',
  search: 'See results',
};

function RuleCard({ rule }) {
  const styles = useStyles();
  const { target } = rule;
  useVideoPrefetch(target);
  // "See results" needs the saved search's query before it can request them.
  useResource(target.type === 'search' ? getSavedSearchesResource() : null);

  async function editRule() {
    const outcome = await openFollowSheet(target);
    if (outcome?.isDeleted) goBack();
  }

  return (
    <Card>
      <ListRow
        leading={<TargetTile target={target} />}
        style={styles.summary}
        subtitle={describeRule(rule)}
        title={target.title}
        trailing={
          <RuleSwitch
            buildUpdate={(changes) => (data) => ({ ...data, ...changes })}
            onDeleted={goBack}
            resource={getRuleResource(rule.id)}
            rule={rule}
          />
        }
      />
      <ProgressLines lines={rule.progress} />
      <ButtonRow>
        <Button isCompact label="Follow settings" onPress={editRule} variant="soft" />
        <Button isCompact label={OPEN_LABELS[target.type]} onPress={() => openTarget(target)} />
      </ButtonRow>
    </Card>
  );
}

/** A follow rule, its target's progress, and everything that happened to the target. */
export function RuleScreen() {
  const { id } = useLocalSearchParams();
  const ruleResource = useResource(getRuleResource(id));
  const timeline = combineResources(useResource(getTimelineResource(id)), ruleResource);
  const rule = ruleResource.data;
  const [deleteRule, isDeleting] = useAction(async () => {
    await unfollowWithUndo(rule, rule.target.title);
    goBack();
  });

  const header = (
    <DetailHeader title="Timeline">
      {rule ? (
        <IconButton
          disabled={isDeleting}
          icon="trash-can-outline"
          label="Delete rule"
          onPress={deleteRule}
        />
      ) : null}
    </DetailHeader>
  );
  const emptyState = (
    <EmptyState
      icon="timeline-clock-outline"
      message="Each change shows up here, newest first."
      title="Nothing has happened yet"
    />
  );
  return (
    <Screen header={header}>
      {rule ? (
        <ResourceList
          empty={emptyState}
          header={<RuleCard rule={rule} />}
          renderItem={(entry) => (
            <ActivityRow entry={entry} onPress={() => openDestination(entry.destination)} />
          )}
          resource={timeline}
          sections={groupByDay(sortByTime(timeline.data?.items ?? []))}
        />
      ) : (
        <ResourceView resource={ruleResource} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  // The row has its own padding.
  summary: { marginHorizontal: -spacing.inset, marginVertical: -spacing.gap },
}));
