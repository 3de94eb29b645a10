import { followTarget, saveRule } from '../../api/followRules';
import { unmuteWithUndo } from '../../components/reminders/ruleActions';
import { Button } from '../../components/ui/Button';
import { Switch } from '../../components/ui/Switch';
import { requireOnline, showError, useAction } from '../../hooks/useAction';
import { saveOptimistically } from '../../stores/optimisticChange';

/** Switches a rule on or off, or unmutes it. `buildUpdate(changes)` applies that to `resource`. */
export function RuleSwitch({ rule, resource, buildUpdate, onDeleted }) {
  const { title } = rule.target;
  const [unmuteRule, isUnmuting] = useAction(async () => {
    const outcome = await unmuteWithUndo(rule, title);
    if (outcome?.isDeleted) onDeleted?.();
  });

  async function setEnabled(enabled) {
    if (!requireOnline()) return;
    // Following gives the default triggers to a rule that has none left.
    const saveChange = () => (enabled ? followTarget(rule.target) : saveRule({ ...rule, enabled }));
    await saveOptimistically(resource, buildUpdate({ enabled }), saveChange).catch(showError);
  }

  if (!rule.muted) {
    return <Switch label={`Follow ${title}`} onValueChange={setEnabled} value={rule.enabled} />;
  }
  return (
    <Button
      aria-label={`Unmute ${title}`}
      isBusy={isUnmuting}
      label="Unmute"
      onPress={unmuteRule}
      variant="text"
    />
  );
}
