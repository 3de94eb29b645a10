import { waitFor } from '@testing-library/react-native';

import { findRequests } from './mockServer';

/** Asserts that exactly one such request is made, and that its body includes `body`. */
export const waitForRequest = (methodAndUrl, body) =>
  waitFor(() => expect(findRequests(methodAndUrl)).toMatchObject([{ body }]));
