import { router } from 'expo-router';

import { ProgressLines } from '../../components/activity/ProgressLines';
import { useVideoPrefetch } from '../../components/files/useVideoPrefetch';
import { showActionSheet } from '../../components/overlays/ActionSheet';
import { openFollowSheet } from '../../components/reminders/following';
import { describeRule } from '../../components/reminders/labels';
import { unfollowWithUndo } from '../../components/reminders/ruleActions';
import { TargetTile } from '../../components/reminders/TargetTile';
import { ListRow } from '../../components/ui/ListRow';
import { SwipeRow } from '../../components/ui/SwipeRow';
import { useAction } from '../../hooks/useAction';
import { openTarget } from '../../navigation/destinations';
import { routes } from '../../navigation/routes';
import { changeItem } from '../../stores/optimisticChange';
import { RuleSwitch } from './RuleSwitch';

const MAX_PROGRESS_LINE_COUNT = 2;

function showRuleMenu({ target, ...rule }, onDelete) {
  return showActionSheet({
    title: target.title,
    subtitle: describeRule(rule),
    leading: <TargetTile target={target} />,
    actions: [
      { label: 'Open', icon: 'open-in-app', onPress: () => openTarget(target) },
      { label: 'Follow settings', icon: 'tune-variant', onPress: () => openFollowSheet(target) },
      { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: onDelete },
    ],
  });
}

export function RuleRow({ rule, rulesResource }) {
  useVideoPrefetch(rule.target);
  const [deleteRule] = useAction(() => unfollowWithUndo(rule, rule.target.title));
  const isActive = rule.enabled && !rule.muted;
  return (
    <SwipeRow
      rightAction={{
        label: 'Delete',
        icon: 'trash-can-outline',
        tone: 'error',
        onSwipe: deleteRule,
      }}
    >
      <ListRow
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        isTopAligned
        leading={<TargetTile target={rule.target} />}
        onAccessibilityAction={() => deleteRule()}
        onLongPress={() => showRuleMenu(rule, deleteRule)}
        onPress={() => router.push(routes.followRule(rule.id))}
        subtitle={describeRule(rule)}
        title={rule.target.title}
        trailing={
          <RuleSwitch
            // The list recycles rows, and a reused switch would animate from another rule's value.
            key={rule.id}
            buildUpdate={(changes) => changeItem(rule.id, changes)}
            resource={rulesResource}
            rule={rule}
          />
        }
      >
        {isActive ? (
          <ProgressLines lines={rule.progress.slice(0, MAX_PROGRESS_LINE_COUNT)} />
        ) : null}
      </ListRow>
    </SwipeRow>
  );
}
