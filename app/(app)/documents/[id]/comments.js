export { CommentsScreen as default } from '../../../../src/screens/comments/CommentsScreen';
