/**
 * Changes to follow rules that a snackbar offers to undo. One that deletes the rule resolves to
 * `{ isDeleted: true }`.
 */
import { deleteRule, fetchFollowState, saveRule } from '../../api/followRules';
import { showSnackbar } from '../../stores/snackbar';

export async function unfollowWithUndo(rule, title) {
  await deleteRule(rule.id);
  showSnackbar(`${rule.muted ? 'Unmuted' : 'Unfollowed'} ${title}`, {
    label: 'Undo',
    onPress: () => saveRule(rule),
  });
  return { isDeleted: true };
}

/** The target's own rule keeps its triggers, so that unmuting restores it. */
export async function muteWithUndo(target) {
  const { rule } = await fetchFollowState(target);
  const mutedRule = await saveRule({
    targetType: target.type,
    targetId: target.id,
    triggers: [],
    ...rule,
    muted: true,
  });
  showSnackbar(`Muted ${target.title}`, {
    label: 'Undo',
    onPress: () => (rule ? saveRule(rule) : deleteRule(mutedRule.id)),
  });
}

export async function unmuteWithUndo(rule, title) {
  if (rule.triggers.length === 0) return unfollowWithUndo(rule, title);
  await saveRule({ ...rule, muted: false });
  showSnackbar(`Unmuted ${title}`, { label: 'Undo', onPress: () => saveRule(rule) });
}
