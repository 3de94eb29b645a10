import { ActivityRow } from '../../components/activity/ActivityRow';
import { SwipeRow } from '../../components/ui/SwipeRow';
import { openItem, showFeedItemMenu, toggleRead, toggleSnooze } from './feedActions';

export function FeedRow({ item, feedResource }) {
  const readAction = {
    label: item.read ? 'Unread' : 'Read',
    icon: item.read ? 'email-mark-as-unread' : 'check',
    tone: 'accent',
    onSwipe: () => toggleRead(feedResource, item),
  };
  const snoozeAction = {
    label: item.snoozedUntil ? 'Unsnooze' : 'Snooze',
    icon: item.snoozedUntil ? 'sleep-off' : 'sleep',
    tone: 'warning',
    onSwipe: () => toggleSnooze(item),
  };
  const actionsByName = { read: readAction, snooze: snoozeAction };
  return (
    <SwipeRow leftAction={readAction} rightAction={snoozeAction}>
      <ActivityRow
        accessibilityActions={[
          { name: 'read', label: item.read ? 'Mark as unread' : 'Mark as read' },
          { name: 'snooze', label: snoozeAction.label },
        ]}
        entry={item}
        onAccessibilityAction={({ nativeEvent }) => actionsByName[nativeEvent.actionName].onSwipe()}
        onPress={() => openItem(feedResource, item)}
        onShowMenu={() => showFeedItemMenu(feedResource, item)}
      />
    </SwipeRow>
  );
}
