import { redirectSystemPath } from './systemLinks';

it.each([
  'https://docs.example.com/d/k3x9',
  'https://docs.example.com/d/k3x9/?slug=other#top',
  'sheaf://d/k3x9',
  'exp://192.168.1.2:8081/--/d/k3x9',
])('opens the fixed address in %s', (path) => {
  expect(redirectSystemPath({ path, initial: true })).toBe('/d/k3x9');
});

it.each([
  'sheaf://documents/1/comments?quote=Approved',
  'sheaf://d/..%2Fme',
  'sheaf://trash?next=/d/k3x9',
])('stays on the current screen for %s', (path) => {
  expect(redirectSystemPath({ path, initial: false })).toBeNull();
});

it('starts on Home when any other link launches the app', () => {
  expect(redirectSystemPath({ path: 'sheaf://permissions/x/y', initial: true })).toBe('/');
});
