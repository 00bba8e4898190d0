import { listQuickRanges, selectDate } from '../domain/date-ranges';

describe('listQuickRanges', () => {
  it.each([
    ['This week', '2027-01-10', '2027-01-04', '2027-01-10'],
    ['This week', '2027-01-11', '2027-01-11', '2027-01-17'],
    ['This week', '2026-10-25', '2026-10-19', '2026-10-25'],
    ['This month', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['This season', '2027-04-30', '2026-05-01', '2027-04-30'],
    ['This season', '2027-05-01', '2027-05-01', '2028-04-30'],
  ])('%s on %s runs from %s to %s', (label, today, from, to) => {
    expect(listQuickRanges(today)).toContainEqual({ label, from, to });
  });
});

describe('selectDate', () => {
  it('starts a new range when a range is already selected', () => {
    expect(selectDate({ from: '2027-01-01', to: '2027-01-05' }, '2027-01-03')).toEqual({
      from: '2027-01-03',
      to: '2027-01-03',
    });
  });
});
