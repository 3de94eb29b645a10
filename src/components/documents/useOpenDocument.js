import { router, useNavigation } from 'expo-router';

import { goBack, routes } from '../../navigation/routes';

function isPreviousScreen(navigation, documentId) {
  const previousRoute = navigation.getState().routes.at(-2);
  return previousRoute?.name === 'documents/[id]/index' && previousRoute.params.id === documentId;
}

/** Returns a function that goes back to the document if it is the previous screen, or pushes it. */
export function useOpenDocument(documentId) {
  const navigation = useNavigation();
  return function openDocument() {
    if (isPreviousScreen(navigation, documentId)) router.dismissTo(routes.document(documentId));
    else router.push(routes.document(documentId));
  };
}

/** Returns a function that goes back, past the screen of a document that can no longer be opened. */
export function useLeaveDocument(documentId) {
  const navigation = useNavigation();
  return function leaveDocument() {
    const hasEarlierScreen = navigation.getState().routes.length > 2;
    if (hasEarlierScreen && isPreviousScreen(navigation, documentId)) router.dismiss(2);
    else goBack();
  };
}
