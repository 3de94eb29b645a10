import { buildMember, LIAM, MAYA, MIA, PRIYA } from '../../test/companyFixtures';
import { flattenReportingTree, searchMembers } from './reportingTree';

const STAFF = [LIAM, MAYA, MIA, PRIYA];
const describeRows = (rows) => rows.map(({ id, depth }) => `${id}:${depth}`);

it('lists each member directly beneath their superior', () => {
  const rows = flattenReportingTree(STAFF, []);
  expect(describeRows(rows)).toEqual(['maya:0', 'liam:1', 'mia:2', 'priya:1']);
});

it('omits the reports of a collapsed member', () => {
  const rows = flattenReportingTree(STAFF, ['liam']);
  expect(describeRows(rows)).toEqual(['maya:0', 'liam:1', 'priya:1']);
});

it('matches words in any order, ignoring case and accents', () => {
  const zoe = buildMember('Zoë Müller');
  expect(searchMembers([LIAM, zoe], 'MULLER zoe ')).toEqual([zoe]);
});
