import { randomUUID } from 'node:crypto';

import { getApiUrl, receiveCode } from './server';

/** Tests share one database, so each of their people has an address of their own. */
export function createEmailAddress(displayName) {
  return `${displayName.split(' ')[0].toLowerCase()}.${randomUUID().slice(0, 6)}@example.com`;
}

/** Sets up a test's starting state through the API. A request that fails throws. */
export class ApiUser {
  constructor(email, token) {
    this.email = email;
    this.token = token;
  }

  static async signIn(email) {
    const anonymous = new ApiUser();
    const code = await receiveCode(email, () => anonymous.post('/auth/code', { email }));
    return new ApiUser(email, (await anonymous.post('/auth/verify', { email, code })).token);
  }

  static async createOwner(displayName = 'Maya Chen', companyName = 'Acme Trial') {
    const owner = await ApiUser.signIn(createEmailAddress(displayName));
    return owner.setMembership(await owner.post('/companies', { name: companyName, displayName }));
  }

  setMembership({ memberId, companyId, rootFolderId }) {
    return Object.assign(this, { id: memberId, companyId, rootId: rootFolderId });
  }

  async request(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${getApiUrl()}${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(this.companyId && { 'X-Company-Id': this.companyId }),
      },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  get = (path) => this.request('GET', path);
  post = (path, body) => this.request('POST', path, body);
  put = (path, body) => this.request('PUT', path, body);
  patch = (path, body) => this.request('PATCH', path, body);
  delete = (path) => this.request('DELETE', path);

  async addMember(displayName, inviteFields) {
    const email = createEmailAddress(displayName);
    const invite = await this.post('/invites', { email, ...inviteFields });
    const member = await ApiUser.signIn(email);
    return member.setMembership(await member.post(`/invites/${invite.id}/accept`, { displayName }));
  }

  async addPartner(displayName, folder, role = 'edit') {
    await this.patch(`/folders/${folder.id}`, { isShared: true });
    return this.addMember(displayName, { folderId: folder.id, role });
  }

  createFolder(name, parent) {
    return this.post('/folders', { parentId: parent?.id ?? this.rootId, name });
  }

  createDocument(title, contentHtml = '<p>Text</p>', folder) {
    return this.post('/documents', { folderId: folder?.id ?? this.rootId, title, contentHtml });
  }

  async uploadFile(name, content) {
    const form = new FormData();
    form.append('file', new Blob([content]), name);
    return (await this.post('/files', form)).ref;
  }

  async uploadDocument(name, content, folder) {
    const fileRef = await this.uploadFile(name, content);
    return this.post('/documents', { folderId: folder?.id ?? this.rootId, title: name, fileRef });
  }

  async saveVersion(document, contentHtml, note = '') {
    const { currentVersion: baseVersion } = await this.get(`/documents/${document.id}`);
    return this.post(`/documents/${document.id}/versions`, { baseVersion, contentHtml, note });
  }

  grantRole(member, role, item) {
    const targetType = item.slug ? 'document' : 'folder';
    return this.post('/grants', { targetType, targetId: item.id, memberId: member.id, role });
  }
}
