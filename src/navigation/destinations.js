import { openHref, routes } from './routes';

const HREF_BUILDERS = {
  document: ({ documentId }) => routes.document(documentId),
  compare: ({ documentId, fromVersion, toVersion }) =>
    routes.compare(documentId, { from: fromVersion, to: toVersion }),
  comment: ({ documentId, commentId }) => routes.comments(documentId, { commentId }),
  approval: ({ documentId }) => routes.approval(documentId),
  share: ({ shareId }) => routes.share(shareId),
  run: ({ runId }) => routes.run(runId),
  folder: ({ folderId }) => routes.folder(folderId),
  access: ({ documentId }) => routes.permissions('document', documentId),
};

/** @param {import('../api/schema').components['schemas']['Destination']} destination */
export const getDestinationHref = (destination) => HREF_BUILDERS[destination.screen](destination);

export const openDestination = (destination) => openHref(getDestinationHref(destination));

const TARGET_HREF_BUILDERS = {
  document: routes.document,
  folder: routes.folder,
  member: routes.workRecord,
  search: (savedSearchId) => routes.search({ savedSearchId }),
};

/** Opens the target of a follow rule. */
export const openTarget = (target) => openHref(TARGET_HREF_BUILDERS[target.type](target.id));
