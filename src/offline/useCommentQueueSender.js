export function useCommentQueueSender() {}
