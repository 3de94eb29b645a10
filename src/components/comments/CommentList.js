import { useEffect, useRef, useState } from 'react';

import { formatCount } from '../../formatting/text';
import { CardList } from '../layout/CardList';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tiles';
import { CommentRow } from './CommentRow';
import { hasComment, isThreadResolved } from './threads';

const RESOLVED_TOGGLE = { id: 'resolved', type: 'toggle' };

const buildSection = ({ head, replies }) => ({ key: head.id, items: [head, ...replies] });

/**
 * One card per thread, with the resolved ones folded at the end. It scrolls to `revealedCommentId`
 * once that comment is listed, and marks `selectedCommentId`.
 */
export function CommentList({
  threads,
  revealedCommentId,
  selectedCommentId,
  onReply,
  onRewrite,
  ...listProps
}) {
  const listRef = useRef(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  // The member's own choice, which lasts until another comment is revealed.
  const [foldChoice, setFoldChoice] = useState(null);

  const resolvedThreads = threads.filter(isThreadResolved);
  const isUnfolded =
    foldChoice && foldChoice.revealedCommentId === revealedCommentId
      ? foldChoice.isUnfolded
      : resolvedThreads.some((thread) => hasComment(thread, revealedCommentId));
  const sections = [
    ...threads.filter((thread) => !isThreadResolved(thread)).map(buildSection),
    { key: 'toggle', items: resolvedThreads.length > 0 ? [RESOLVED_TOGGLE] : [] },
    ...(isUnfolded ? resolvedThreads.map(buildSection) : []),
  ];

  const revealedIndex = sections
    .flatMap((section) => section.items)
    .findIndex((item) => item.id === revealedCommentId);
  const scrolledCommentIdRef = useRef(null);
  useEffect(() => {
    const isDone = scrolledCommentIdRef.current === revealedCommentId;
    if (!isListLoaded || revealedIndex < 0 || isDone) return;
    scrolledCommentIdRef.current = revealedCommentId;
    listRef.current?.scrollToIndex({ index: revealedIndex, viewPosition: 0.5 });
  }, [isListLoaded, revealedIndex, revealedCommentId]);

  function renderItem(item, section) {
    if (item === RESOLVED_TOGGLE) {
      return (
        <ListRow
          accessory={<Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} />}
          aria-expanded={isUnfolded}
          leading={<IconTile icon="check-all" tone="neutral" />}
          onPress={() => setFoldChoice({ revealedCommentId, isUnfolded: !isUnfolded })}
          title={formatCount(resolvedThreads.length, 'resolved thread')}
        />
      );
    }
    const isLastSent = item === section.items.findLast((comment) => !comment.isQueued);
    return (
      <CommentRow
        comment={item}
        isSelected={item.id === selectedCommentId}
        onReply={isLastSent ? onReply : undefined}
        onRewrite={onRewrite}
      />
    );
  }

  return (
    <CardList
      onLoad={() => setIsListLoaded(true)}
      ref={listRef}
      renderItem={renderItem}
      sections={sections}
      {...listProps}
    />
  );
}
