import { router, useNavigation } from 'expo-router';

import { routes } from '../../navigation/routes';

/** Returns a function that goes back to the document if it is the previous screen, or pushes it. */
export function useOpenDocument(documentId) {
  const navigation = useNavigation();
  return function openDocument() {
    const previousRoute = navigation.getState().routes.at(-2);
    const isPrevious =
      previousRoute?.name === 'documents/[id]/index' && previousRoute.params.id === documentId;
    if (isPrevious) router.dismissTo(routes.document(documentId));
    else router.push(routes.document(documentId));
  };
}
