import { createOffsetTimestamp, formatRecordedTime, formatRelativeDate } from '../dates';

// The device is in Europe/London, on Saturday 9 January 2027.

describe('formatRecordedTime', () => {
  it.each([
    ['in Sydney', '2026-03-10T06:30:00+11:00', '10 Mar 06:30'],
    ['in Los Angeles before midnight', '2026-03-10T23:59:00-07:00', '10 Mar 23:59'],
    ['in Kathmandu at midnight', '2026-03-10T00:00:00+05:45', '10 Mar 00:00'],
    ["in an hour that the device's zone skips", '2026-03-29T01:30:00-04:00', '29 Mar 01:30'],
  ])('shows a time recorded %s unchanged', (_description, timestamp, expectedText) => {
    expect(formatRecordedTime(timestamp, 'D MMM HH:mm')).toBe(expectedText);
  });
});

describe('createOffsetTimestamp', () => {
  it.each([
    ['2026-03-29T00:59:00Z', '2026-03-29T00:59:00+00:00'],
    ['2026-03-29T01:00:00Z', '2026-03-29T02:00:00+01:00'],
  ])('records %s as %s', (instant, expectedTimestamp) => {
    expect(createOffsetTimestamp(new Date(instant))).toBe(expectedTimestamp);
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-09T00:00:00+11:00', 'Today'],
    ['2027-01-08T23:59:00-08:00', 'Yesterday'],
    ['2027-01-03T09:00:00+00:00', 'Sun'],
    ['2027-01-02T09:00:00+00:00', '2 Jan'],
    ['2026-12-31T09:00:00+00:00', '31 Dec 2026'],
  ])('formats %s as "%s"', (timestamp, expectedText) => {
    expect(formatRelativeDate(timestamp)).toBe(expectedText);
  });
});
