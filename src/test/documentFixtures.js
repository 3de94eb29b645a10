import { act, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';

import { adapters, installAdapters } from '../adapters/registry';

const AUTHOR = { id: 'priya', displayName: 'Priya Shah' };

export function createDocumentDetail(overrides) {
  return {
    id: 'terms',
    address: 'https://docs.example.com/d/k7m2xq9p4wfa',
    title: 'Terms',
    kind: 'richtext',
    documentType: 'richtext',
    path: [],
    currentVersion: 5,
    lastViewedVersion: 5,
    approvalStatus: 'none',
    allowedActions: ['comment', 'edit', 'follow', 'link'],
    isFollowing: false,
    review: { openCommentCount: 0, quotes: [], pendingApproval: null },
    updatedBy: AUTHOR,
    updatedAt: '2027-01-06T09:32:00Z',
    contentHtml: '<p>Net 30</p>',
    file: null,
    ...overrides,
  };
}

export function createVersionSummary(number, overrides) {
  return {
    id: `version-${number}`,
    number,
    author: AUTHOR,
    note: '',
    createdAt: '2027-01-06T09:32:00Z',
    sizeBytes: 13,
    addedWordCount: 0,
    removedWordCount: 0,
    documentType: 'richtext',
    file: null,
    approvalStatus: null,
    ...overrides,
  };
}

/** Installs a WebView that records the app's messages, and lets a test answer as the page. */
export function installPageMock() {
  const messages = [];
  const handle = { postMessage: (data) => messages.push(JSON.parse(data)), requestFocus() {} };
  function WebView({ ref }) {
    useImperativeHandle(ref, () => handle);
    return null;
  }
  installAdapters({ WebView });

  const findWebView = () => waitFor(() => screen.UNSAFE_getByType(adapters.WebView));
  const getLastLoad = () => messages.findLast((message) => message.type === 'load');
  async function postToApp(message) {
    const { onMessage } = (await findWebView()).props;
    act(() => onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
  }
  return {
    findWebView,
    getLastLoad,
    postToApp,
    startPage: () => postToApp({ type: 'ready' }),
    editHtml: (html) => postToApp({ type: 'change', loadId: getLastLoad().id, html }),
  };
}
