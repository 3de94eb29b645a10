export { MemberLayout as default } from '../../src/navigation/MemberLayout';

// A screen opened by a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
