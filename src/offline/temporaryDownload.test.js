import { prepareTemporaryPath } from './temporaryDownload';

it.each([
  ['Report [final] ^2.pdf', 'Report _final_ _2.pdf'],
  ['50% #1.pdf', '50_ _1.pdf'],
  ['../合同 2027.pdf', '__合同 2027.pdf'],
])('stores %s as %s', async (name, expectedName) => {
  expect(await prepareTemporaryPath(name)).toBe(`maya/cache/temporary/${expectedName}`);
});
