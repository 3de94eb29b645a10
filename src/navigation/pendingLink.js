import { create } from 'zustand';

/** The link that a signed-out user opened, to be followed once they have a membership. */
export const usePendingLink = create(() => ({ href: null }));
