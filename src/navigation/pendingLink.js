import { create } from 'zustand';

export const usePendingLink = create(() => ({
  // The link that a signed-out user opened, to be followed once they have a membership.
  href: null,
  // The screen to open once the screens of another company have mounted.
  hrefAfterSwitch: null,
}));
