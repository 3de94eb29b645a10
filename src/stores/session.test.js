import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { adapters } from '../adapters/registry';
import { api } from '../api/client';
import { readLocalValue, writeLocalValue } from '../offline/localValues';
import { findRequests, mockRefusal, mockRequest } from '../test/mockServer';
import { ACCOUNT, MEMBERSHIP } from '../test/resetApp';
import { expireSession, reportSignOut, signIn, signOut, useSession } from './session';

const readDraft = () => readLocalValue('maya', 'draft:memo');

beforeEach(async () => {
  mockRequest('GET /me', ACCOUNT);
  await signIn('token');
  await writeLocalValue('maya', 'draft:memo', 'Unsent');
});

it('erases drafts on sign-out', async () => {
  await signOut();
  expect(await readDraft()).toBeNull();
});

it.each([signOut, expireSession])(
  'deletes the copies of picked files in %p',
  async (endSession) => {
    await endSession();
    expect(adapters.fileSystem.deleteTemporaryFiles).toHaveBeenCalled();
  },
);

it('deletes the token on sign-out', async () => {
  await signOut();
  expect(await adapters.secureStore.readSecret('sessionToken')).toBeNull();
});

it('repeats a sign-out that did not reach the server until it does', async () => {
  await signOut();
  mockRequest('POST /auth/sign-out', null);
  await reportSignOut();
  await reportSignOut();
  expect(findRequests('POST /auth/sign-out')).toHaveLength(2);
});

it('erases drafts on a sign-out that follows the expiry of its session', async () => {
  await expireSession();
  await signOut();
  expect(await readDraft()).toBeNull();
});

it('keeps drafts through an expired session for the same user', async () => {
  await expireSession();
  await signIn('new-token');
  expect(await readDraft()).toBe('Unsent');
});

it('erases the drafts of an expired session when another user signs in', async () => {
  await expireSession();
  mockRequest('GET /me', { ...ACCOUNT, memberships: [{ ...MEMBERSHIP, memberId: 'liam' }] });
  await signIn('new-token');
  expect(await readDraft()).toBeNull();
});

it('erases the data of a company that removed the member', async () => {
  mockRequest('GET /me', { ...ACCOUNT, memberships: [] });
  mockRefusal('GET /trash', 403, 'membership_removed');
  await expect(api.get('/trash')).rejects.toThrow();
  await waitFor(async () => expect(await readDraft()).toBeNull());
});

it('stays signed in after a 401 from a captive portal', async () => {
  mockRequest('GET /trash', () => {
    throw Object.assign(new AxiosError(), { response: { status: 401, data: '<html></html>' } });
  });
  await expect(api.get('/trash')).rejects.toMatchObject({ code: 'unreachable' });
  expect(useSession.getState().token).toBe('token');
});
