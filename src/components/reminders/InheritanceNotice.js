import { formatList } from '../../formatting/text';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TRIGGERS } from './labels';

/** Says how the folders above a target affect it. `state` is its `FollowState`. */
export function InheritanceNotice({ state: { rule, inherited, mutedFolder } }) {
  if (rule?.muted) {
    return (
      <Notice icon="bell-off-outline" tone="warning">
        Muted. You hear only what is addressed to you, such as a mention or an approval request.
      </Notice>
    );
  }
  if (inherited.length > 0) {
    const triggers = new Set(inherited.flatMap((folderRule) => folderRule.triggers));
    const labels = [...triggers].map((trigger) => TRIGGERS[trigger].label.toLowerCase());
    return (
      <Notice icon="folder-outline" tone="neutral">
        You {rule ? 'also' : 'already'} get {formatList(labels)} through{' '}
        <Text isBold>{formatList(inherited.map(({ folderName }) => folderName))}</Text>. You’ll hear
        about each change once.
      </Notice>
    );
  }
  if (!mutedFolder) return null;
  return (
    <Notice icon="bell-off-outline" tone="neutral">
      You muted <Text isBold>{mutedFolder.title}</Text>. What you choose here still reaches you.
    </Notice>
  );
}
