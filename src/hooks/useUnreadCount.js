import { getUnreadCountResource } from '../api/activity';
import { useActiveResource } from '../stores/useResource';

/** The number of unread Home items in the current company. The server stops counting at 100. */
export function useUnreadCount() {
  return useActiveResource(getUnreadCountResource()).data?.unreadCount ?? 0;
}
