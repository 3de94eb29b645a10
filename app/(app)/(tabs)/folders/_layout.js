export { FoldersLayout as default } from '../../../../src/navigation/FoldersLayout';

export const unstable_settings = { anchor: 'index' };
