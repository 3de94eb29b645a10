/** How a folder screen links to other folders and leaves, in each of the two stacks that hold one. */
import { router } from 'expo-router';

import { goBack, routes } from '../../navigation/routes';

export const TAB_NAVIGATION = {
  hasBackAtRoot: false,
  getFolderHref: routes.tabFolder,
  getRootHref: routes.documents,
  /** `folder` is undefined until it has loaded. */
  leaveFolder(folder) {
    const parent = folder?.path.at(-1);
    router.dismissTo(parent ? routes.tabFolder(parent.id) : routes.documents());
  },
};

export const DETAIL_NAVIGATION = {
  hasBackAtRoot: true,
  getFolderHref: routes.folder,
  getRootHref: routes.folder,
  leaveFolder: goBack,
};
