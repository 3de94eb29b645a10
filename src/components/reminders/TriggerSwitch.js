import { deleteRule, getFollowStateResource, saveRule } from '../../api/followRules';
import { useAction } from '../../hooks/useAction';
import { requestPermissionOnce } from '../../notifications/permission';
import { useResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

/** Adds `trigger` to the member's follow rule on `target`, or takes it off again. */
export function TriggerSwitch({ target, trigger, label, description }) {
  const styles = useStyles();
  const { data } = useResource(getFollowStateResource(target));
  const rule = data?.rule;
  const triggers = rule?.triggers ?? [];
  const inheritedRule = data?.inherited.find((inherited) => inherited.triggers.includes(trigger));

  const [setIsOn, isBusy] = useAction(async (isOn) => {
    const newTriggers = isOn ? [...triggers, trigger] : triggers.filter((name) => name !== trigger);
    if (newTriggers.length === 0) return deleteRule(rule.id);
    await saveRule({ targetType: target.type, targetId: target.id, triggers: newTriggers });
    if (isOn) await requestPermissionOnce();
  });

  // A muted or switched-off rule is the member's own choice, which the Follow sheet changes.
  if (rule && (rule.muted || !rule.enabled)) return null;
  return (
    <Card style={styles.card}>
      <SwitchRow
        description={
          inheritedRule ? `On, because you follow ${inheritedRule.folderName}` : description
        }
        disabled={!data || Boolean(inheritedRule) || isBusy}
        icon="bell-outline"
        label={label}
        onValueChange={setIsOn}
        value={triggers.includes(trigger) || Boolean(inheritedRule)}
      />
    </Card>
  );
}

const useStyles = createStyles(() => ({ card: { paddingVertical: spacing.tight } }));
