import { deleteRule, getFollowStateResource, saveRule } from '../../api/followRules';
import { useAction } from '../../hooks/useAction';
import { requestPermissionOnce } from '../../notifications/permission';
import { useResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

const TRIGGER = 'share_opened';

/** Adds the trigger to the member's follow rule on the document, or takes it off again. */
export function ShareOpenedSwitch({ documentId }) {
  const styles = useStyles();
  const { data } = useResource(getFollowStateResource({ type: 'document', id: documentId }));
  const rule = data?.rule;
  const triggers = rule?.triggers ?? [];
  const inheritedRule = data?.inherited.find((inherited) => inherited.triggers.includes(TRIGGER));

  const [setIsOn, isBusy] = useAction(async (isOn) => {
    const newTriggers = isOn ? [...triggers, TRIGGER] : triggers.filter((name) => name !== TRIGGER);
    if (newTriggers.length === 0) return deleteRule(rule.id);
    await saveRule({ targetType: 'document', targetId: documentId, triggers: newTriggers });
    if (isOn) await requestPermissionOnce();
  });

  // A muted or switched-off rule is the member's own choice, which the Follow sheet changes.
  if (rule && (rule.muted || !rule.enabled)) return null;
  return (
    <Card style={styles.card}>
      <SwitchRow
        description={
          inheritedRule
            ? `On, because you follow ${inheritedRule.folderName}`
            : 'You always hear of a confirmation'
        }
        disabled={!data || Boolean(inheritedRule) || isBusy}
        icon="bell-outline"
        label="Tell me when it’s opened"
        onValueChange={setIsOn}
        value={triggers.includes(TRIGGER) || Boolean(inheritedRule)}
      />
    </Card>
  );
}

const useStyles = createStyles(() => ({ card: { paddingVertical: spacing.tight } }));
