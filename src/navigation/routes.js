import { router } from 'expo-router';

function buildHref(path, params = {}) {
  const query = Object.entries(params)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

/** The href of every screen that another feature links to, by screen name. */
export const routes = {
  home: () => '/',
  documents: () => '/folders',
  /** A folder in the Documents tab's own stack. */
  tabFolder: (id) => `/folders/${id}`,
  /** A folder as a detail screen, over whichever screen opens it. */
  folder: (id) => `/browse/${id}`,
  trash: () => '/trash',
  /** `type` is "folder" or "document". */
  permissions: (type, id) => `/permissions/${type}/${id}`,
  partners: (folderId) => `/partners/${folderId}`,
  /** params: folderId, folderName, savedSearchId */
  search: (params) => buildHref('/search', params),
  /** params: query (opens at its first match), page, version, commentId */
  document: (id, params) => buildHref(`/documents/${id}`, params),
  address: (slug) => `/d/${slug}`,
  editDocument: (id) => `/documents/${id}/edit`,
  versions: (documentId) => `/documents/${documentId}/versions`,
  links: (documentId) => `/documents/${documentId}/links`,
  newDocument: (folderId) => buildHref('/documents/new', { folderId }),
  linkDocuments: (folderId) => buildHref('/documents/link', { folderId }),
  /** params: from, to, lastRead */
  compare: (id, params) => buildHref(`/documents/${id}/compare`, params),
  /** params: commentId, or quote, prefix, suffix, version and intent ("comment" or "suggest") */
  comments: (id, params) => buildHref(`/documents/${id}/comments`, params),
  approval: (documentId) => `/documents/${documentId}/approval`,
  requestApproval: (documentId) => `/documents/${documentId}/request-approval`,
  approvalRounds: (documentId) => `/documents/${documentId}/approval-rounds`,
  documentShares: (documentId) => `/documents/${documentId}/shares`,
  newShare: (documentId) => buildHref('/shares/new', { documentId }),
  shares: () => '/shares',
  share: (id) => `/shares/${id}`,
  template: (id) => `/templates/${id}`,
  /** params: copyOf */
  newTemplate: (params) => buildHref('/templates/new', params),
  editTemplate: (id) => `/templates/${id}/edit`,
  shareReady: (id) => `/shares/${id}/ready`,
  sharePreview: (id) => `/shares/${id}/preview`,
  run: (id) => `/runs/${id}`,
  workRecord: (memberId) => `/records/${memberId}`,
  team: () => '/team',
  profile: () => '/profile',
  company: () => '/company',
  member: (id) => `/members/${id}`,
  inviteStaff: () => '/company/invite',
  followRule: (id) => `/follow-rules/${id}`,
  timedReminders: () => '/timed-reminders',
  notificationSettings: () => '/notification-settings',
  offlineStorage: () => '/offline-storage',
  welcome: () => '/welcome',
};

/** Opens any href. Pushing a tab's screen over a detail screen would mount a second tab bar. */
export function openHref(href) {
  const isInTabs = [routes.documents(), routes.search()].some((path) => href.startsWith(path));
  if (isInTabs && router.canDismiss()) router.dismissAll();
  router.push(href);
}

/** A screen opened by a deep link has nothing to go back to. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace(routes.home());
}
