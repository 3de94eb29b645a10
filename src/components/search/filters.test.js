import { createDateRange, describeFilters, dropFilter, getFilterParams } from './filters';

const TOKYO_RANGE = {
  updatedFrom: '2020-02-29T15:00:00.000Z',
  updatedTo: '2020-03-02T14:59:59.999Z',
};

it("covers both days of a range in the member's time zone", () => {
  const days = { firstDay: new Date(2020, 2, 1), lastDay: new Date(2020, 2, 2) };
  expect(createDateRange(days, 'Asia/Tokyo')).toEqual(TOKYO_RANGE);
});

it("names the days of a range in the member's time zone", () => {
  expect(describeFilters(TOKYO_RANGE, 'Asia/Tokyo')).toBe('1 Mar 2020 – 2 Mar 2020');
});

it('drops one relation and keeps the others', () => {
  expect(dropFilter({ filters: ['mine', 'followed'] }, 'mine')).toEqual({ filters: ['followed'] });
});

it("gives the server's copy of filters the same parameters as the original", () => {
  const serverCopy = { filters: [], type: ['word', 'pdf'], folderId: null };
  expect(getFilterParams(serverCopy)).toEqual(getFilterParams({ type: ['pdf', 'word'] }));
});
