import { CommentsScreen } from '../comments/CommentsScreen';

export function ApprovalScreen() {
  return <CommentsScreen isApprovalProminent />;
}
