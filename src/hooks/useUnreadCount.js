export function useUnreadCount() {
  return 0;
}
