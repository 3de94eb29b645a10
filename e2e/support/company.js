import { ApiUser } from './ApiUser';

/** The Owner of Harbor Logistics, who has invited `user` to its staff, and that invite. */
export async function inviteToSecondCompany(user) {
  const inviter = await ApiUser.createOwner('Omar Haddad', 'Harbor Logistics');
  return { inviter, invite: await inviter.post('/invites', { email: user.email }) };
}

/** Makes `user` a member of Harbor Logistics, with one unread item about its folder "Tenders". */
export async function joinSecondCompany(user, displayName) {
  const { inviter, invite } = await inviteToSecondCompany(user);
  await user.post(`/invites/${invite.id}/accept`, { displayName });
  await inviter.grantRole({ id: invite.memberId }, 'view', await inviter.createFolder('Tenders'));
}

/** Every row of the phone's database and every cached file's path, as one text. */
export async function readPhoneStorage(page) {
  // The loader can run only once per evaluation of its script.
  await page.addScriptTag({ url: '/sqlite3.js' });
  return page.evaluate(async () => {
    const sqlite = await globalThis.sqlite3InitModule();
    const connection = new sqlite.oo1.JsStorageDb('local');
    const tableNames = connection.selectValues("SELECT name FROM sqlite_schema WHERE type='table'");
    const rows = tableNames.map((name) => connection.selectArrays(`SELECT * FROM "${name}"`));
    connection.close();
    const files = await (await caches.open('sheaf-files')).keys();
    return JSON.stringify([rows, files.map(({ url }) => url)], (_, value) => {
      if (value instanceof Uint8Array) return new TextDecoder().decode(value);
      return typeof value === 'bigint' ? String(value) : value;
    });
  });
}
