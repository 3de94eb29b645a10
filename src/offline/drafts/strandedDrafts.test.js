import { adapters } from '../../adapters/registry';
import { findRequests, mockRequest } from '../../test/mockServer';
import { restoreAccess, revokeAccess, SCOPE } from '../../test/offlineFixtures';
import {
  enqueueComment,
  loadCommentQueue,
  retryComment,
  sendQueuedComments,
  useCommentQueue,
} from '../commentQueue';
import { eraseLocalValues, hasUnsentWork, readLocalValue, writeLocalValue } from '../localValues';
import { registerOpenDraft } from './openDrafts';
import { discardStrandedDraft, listStrandedDrafts } from './strandedDrafts';

const BASE_HTML = '<h2>Valuation</h2><p>Zeppelin costs nine million</p><p>Sign &amp; seal</p>';
const BASE_TEXT_PATTERN = /Valuation|Zeppelin|costs|nine|million|seal/;
const GET_VERSION = 'GET /documents/Merger/versions/3';

const listStrandedHtml = async () => (await listStrandedDrafts(SCOPE)).map(({ html }) => html);
const readStoredJson = async () =>
  JSON.stringify(await adapters.database.selectRows('SELECT json FROM local_value'));

beforeEach(() => mockRequest(GET_VERSION, { contentHtml: BASE_HTML }));

describe('the draft of a document', () => {
  const KEY = 'draft:document/Merger';
  const createEdit = (id, html) => ({ id, html, baseVersion: 3, baseHtml: BASE_HTML });
  const DRAFT = {
    working: createEdit('a', '<p><strong>Zeppelin</strong> costs twelve million</p>'),
    conflicting: [createEdit('b', `${BASE_HTML}<p>My note</p>`)],
  };

  beforeEach(() => writeLocalValue(SCOPE, KEY, DRAFT));

  /** An open editor that writes `draft` once, at the first flush where `isDraftStored` holds. */
  function registerPendingDraft(draft, { isDraftStored }) {
    let isPending = true;
    async function flushDraft() {
      if (!isPending || Boolean(await readLocalValue(SCOPE, KEY)) !== isDraftStored) return;
      isPending = false;
      await writeLocalValue(SCOPE, KEY, draft);
    }
    const replaceDraft = () => (isPending = false);
    return registerOpenDraft({ scope: SCOPE, key: KEY, flushDraft, replaceDraft });
  }

  it("holds none of the document's text while it is hidden", async () => {
    await revokeAccess('Merger');
    expect(await readStoredJson()).not.toMatch(BASE_TEXT_PATTERN);
  });

  it('offers the typed text while the document is hidden', async () => {
    await revokeAccess('Merger');
    expect(await listStrandedHtml()).toEqual(['<p>My note</p><p>… twelve …</p>']);
  });

  it('comes back whole with the document', async () => {
    await revokeAccess('Merger');
    await restoreAccess();
    expect(await readLocalValue(SCOPE, KEY)).toEqual(DRAFT);
    expect(await listStrandedHtml()).toEqual([]);
  });

  it('includes text that is typed while it is being stranded', async () => {
    const laterDraft = { ...DRAFT, working: createEdit('c', '<p>Typed last</p>') };
    const unregisterDraft = registerPendingDraft(laterDraft, { isDraftStored: false });

    await revokeAccess('Merger');
    unregisterDraft();
    await restoreAccess();

    expect(await readLocalValue(SCOPE, KEY)).toEqual(laterDraft);
  });

  it('keeps text that is typed while it is being restored', async () => {
    const laterDraft = { working: createEdit('c', '<p>Typed last</p>'), conflicting: [] };
    await revokeAccess('Merger');
    const unregisterDraft = registerPendingDraft(laterDraft, { isDraftStored: true });

    await restoreAccess();
    unregisterDraft();

    expect(await readLocalValue(SCOPE, KEY)).toEqual({
      working: laterDraft.working,
      conflicting: [...DRAFT.conflicting, DRAFT.working],
    });
  });

  it('comes back when it only deletes text', async () => {
    const draft = { working: createEdit('a', '<h2>Valuation</h2>'), conflicting: [] };
    await writeLocalValue(SCOPE, KEY, draft);
    await revokeAccess('Merger');
    await restoreAccess();
    expect(await readLocalValue(SCOPE, KEY)).toEqual(draft);
  });

  it('comes back on the next check when its base version could not be fetched', async () => {
    await revokeAccess('Merger');
    mockRequest(GET_VERSION, () => Promise.reject(new Error('Network Error')));
    await expect(restoreAccess()).rejects.toMatchObject({ code: 'unreachable' });

    mockRequest(GET_VERSION, { contentHtml: BASE_HTML });
    await restoreAccess();

    expect(await readLocalValue(SCOPE, KEY)).toEqual(DRAFT);
  });

  it('comes back once when two checks overlap', async () => {
    await revokeAccess('Merger');
    await Promise.all([restoreAccess(), restoreAccess()]);
    expect(await readLocalValue(SCOPE, KEY)).toEqual(DRAFT);
  });

  it('does not come back after it is discarded', async () => {
    await revokeAccess('Merger');
    await discardStrandedDraft(SCOPE, 'document/Merger');
    await restoreAccess();
    expect(await hasUnsentWork()).toBe(false);
  });

  it('does not come back after a sign-out during the request for its base version', async () => {
    await revokeAccess('Merger');
    mockRequest(GET_VERSION, () =>
      eraseLocalValues(SCOPE).then(() => ({ contentHtml: BASE_HTML })),
    );
    await restoreAccess();
    expect(await hasUnsentWork()).toBe(false);
  });

  it('is unchanged when another document is revoked', async () => {
    await revokeAccess('Lease');
    expect(await readLocalValue(SCOPE, KEY)).toEqual(DRAFT);
  });
});

it('lists a draft that release 1.0.0 stranded', async () => {
  await writeLocalValue(SCOPE, 'draft:stranded/Merger', '<p>My note</p>');
  await restoreAccess();
  expect(await listStrandedHtml()).toEqual(['<p>My note</p>']);
});

describe('the draft of a new document', () => {
  const KEY = 'draft:new-document/Legal';
  const DRAFT = { id: 'a', title: 'Plan', html: '<p>Text</p>' };

  beforeEach(async () => {
    await writeLocalValue(SCOPE, KEY, DRAFT);
    await revokeAccess('Legal');
  });

  it('is offered whole while its folder is hidden', async () => {
    expect(await listStrandedHtml()).toEqual(['<p>Plan</p><p>Text</p>']);
  });

  it('comes back with its folder', async () => {
    await restoreAccess();
    expect(await readLocalValue(SCOPE, KEY)).toEqual(DRAFT);
  });
});

const QUOTE = {
  anchorPrefix: 'Valuation\nZeppelin ',
  anchorText: 'costs nine million',
  anchorSuffix: '\nSign & seal\n',
  versionNumber: 3,
};
const SUGGESTION = { body: 'Is 1 < 2?', suggestedText: 'costs twelve million' };

describe('the draft of a comment', () => {
  const KEY = 'draft:comment:Merger';
  const DRAFT = { ...SUGGESTION, mentions: [], quote: QUOTE };

  beforeEach(async () => {
    await writeLocalValue(SCOPE, KEY, DRAFT);
    await revokeAccess('Merger');
  });

  it("holds none of the document's text while it is hidden", async () => {
    expect(await readStoredJson()).not.toMatch(BASE_TEXT_PATTERN);
  });

  it('offers the typed text while the document is hidden', async () => {
    expect(await listStrandedHtml()).toEqual(['<p>Is 1 &lt; 2?</p><p>… twelve …</p>']);
  });

  it('comes back with its quote and suggestion', async () => {
    await restoreAccess();
    expect(await readLocalValue(SCOPE, KEY)).toEqual(DRAFT);
  });

  it("finds its quote in a file's text", async () => {
    const text = 'Page 1\nValuation Zeppelin costs\nnine million Sign & seal\fPage 2';
    mockRequest(GET_VERSION, { file: { ref: 'ref' } });
    mockRequest('GET /files/ref/text', { text });
    await restoreAccess();
    expect(await readLocalValue(SCOPE, KEY)).toEqual(DRAFT);
  });

  it('keeps the typed text when its quote is not found', async () => {
    mockRequest(GET_VERSION, { contentHtml: '<p>Other</p>' });
    await restoreAccess();
    expect((await readLocalValue(SCOPE, KEY)).body).toBe('Is 1 < 2?\n… twelve …');
  });
});

describe('a queued comment', () => {
  let commentId;

  beforeEach(async () => {
    await loadCommentQueue();
    commentId = await enqueueComment('Merger', { ...SUGGESTION, ...QUOTE });
    await revokeAccess('Merger');
  });

  it("holds none of the document's text while it is hidden", async () => {
    expect(await readStoredJson()).not.toMatch(BASE_TEXT_PATTERN);
  });

  it('is not sent without its quote', async () => {
    await retryComment(commentId);
    await sendQueuedComments();
    expect(findRequests('POST /documents/Merger/comments')).toEqual([]);
  });

  it('gets its quote and suggestion back with the document', async () => {
    await restoreAccess();
    const [{ comment }] = useCommentQueue.getState().entries;
    expect(comment).toMatchObject({ ...SUGGESTION, ...QUOTE });
  });
});
