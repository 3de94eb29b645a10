import { useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const FIND_DELAY_MS = 150;

/** The state of find in document. With `searchQuery`, it opens on the words that a search hit. */
export function useFind(searchQuery) {
  // Null while find is closed.
  const [text, setText] = useState(searchQuery || null);
  const [activeIndex, setActiveIndex] = useState(0);
  const [matchCount, setMatchCount] = useState(null);
  const debouncedText = useDebouncedValue(text, FIND_DELAY_MS);
  const query = text === null ? '' : (debouncedText ?? '').trim();
  const isFromSearch = query === searchQuery?.trim();

  function changeText(newText) {
    setText(newText);
    setActiveIndex(0);
  }

  return {
    isOpen: text !== null,
    text,
    query,
    // The words of a search hit can lie apart; typed text is one phrase.
    terms: isFromSearch ? query.split(/\s+/) : [query],
    isFromSearch,
    activeIndex: Math.min(activeIndex, Math.max(matchCount - 1, 0)),
    matchCount,
    changeText,
    setActiveIndex,
    setMatchCount,
    openFind: () => changeText(text ?? ''),
    closeFind: () => changeText(null),
  };
}
