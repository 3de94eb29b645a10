export { StackLayout as default } from '../../../../src/navigation/StackLayout';

export const unstable_settings = { anchor: 'index' };
