/**
 * The entry points that other features call. They show their own errors.
 * @typedef {{ id: string, title: string, documentType?: string, fileExtension?: string }} TargetFields
 */
import { followTarget } from '../../api/followRules';
import { requireOnline, showError } from '../../hooks/useAction';
import { requestPermissionOnce } from '../../notifications/permission';
import { showOverlay } from '../../stores/overlays';
import { showSnackbar } from '../../stores/snackbar';
import { playSuccessHaptic } from '../ui/haptics';
import { FollowSheet } from './FollowSheet';
import { RemindSheet } from './RemindSheet';

/**
 * Resolves to `{ isDeleted: true }` if the user deletes the rule.
 * @param {TargetFields & { type: 'document' | 'folder' | 'member' | 'search' }} target
 */
export async function openFollowSheet(target) {
  return requireOnline() ? showOverlay(FollowSheet, { target }) : undefined;
}

/**
 * Follows the target with its default triggers, or opens the Follow sheet if it is followed.
 * @param {Parameters<typeof openFollowSheet>[0] & { isFollowing: boolean }} target
 */
export async function followOrEditRule(target) {
  if (target.isFollowing) return openFollowSheet(target);
  try {
    await followTarget(target);
  } catch (error) {
    return showError(error);
  }
  playSuccessHaptic();
  showSnackbar(`Following ${target.title}`, {
    label: 'Options',
    onPress: () => openFollowSheet(target),
  });
  await requestPermissionOnce();
}

/**
 * Resolves to the new reminder, or to undefined if the user dismisses the sheet.
 * @param {TargetFields & { type: 'document' | 'share' | 'approval' | 'run' }} target
 */
export async function openRemindSheet(target) {
  return requireOnline() ? showOverlay(RemindSheet, { target }) : undefined;
}
