import fc from 'fast-check';

import {
  formatDuration,
  formatTime,
  parseDistance,
  parseDuration,
  parseSplit,
  parseTotalTime,
} from '../domain';

describe('parseTotalTime', () => {
  it.each([
    ['6550', 4150],
    ['117530', 46730],
    ['180', 180],
    ['6:55', 4150],
    ['6:55.0', 4150],
    ['655.0', 4150],
    ['7:05,3', 4253],
    [':45.0', 450],
    ['1:17:53.0', 46730],
    ['77:53.0', 46730],
    [' 6:55.0 ', 4150],
  ])('reads "%s" as %i tenths', (text, expectedTenths) => {
    expect(parseTotalTime(text)).toBe(expectedTenths);
  });

  it.each(['', ':', '.', '1:75', '1:45.67', '6750', '7:5', '-6:55', '1e3', '1:00:00:00'])(
    'rejects "%s"',
    (text) => {
      expect(parseTotalTime(text)).toBeNull();
    },
  );

  it('reads back every formatted time', () => {
    fc.assert(
      fc.property(fc.nat(600_000), (tenths) => {
        expect(parseTotalTime(formatTime(tenths))).toBe(tenths);
      }),
    );
  });
});

describe('parseSplit', () => {
  it.each([
    ['145', 1050],
    ['1453', 1053],
    ['145.3', 1053],
    ['1:45', 1050],
    ['1:45.3', 1053],
  ])('reads "%s" as %i tenths', (text, expectedTenths) => {
    expect(parseSplit(text)).toBe(expectedTenths);
  });

  it.each(['175', '14567', '1:75', '1:45.67', '1.45'])('rejects "%s"', (text) => {
    expect(parseSplit(text)).toBeNull();
  });
});

describe('parseDuration', () => {
  it.each([
    ['2000', 12000],
    ['100', 600],
    ['90', 900],
    ['20:00', 12000],
    [':30', 300],
    ['1:00:00', 36000],
  ])('reads "%s" as %i tenths', (text, expectedTenths) => {
    expect(parseDuration(text)).toBe(expectedTenths);
  });

  it('reads back every formatted duration', () => {
    fc.assert(
      fc.property(fc.nat(360_000), (tenths) => {
        expect(parseDuration(formatDuration(tenths))).toBe(tenths);
      }),
    );
  });
});

describe('parseDistance', () => {
  it.each(['2000', '2,000', '2 000', '2.000', '2\u202f000', '2000 m'])(
    'reads "%s" as 2000',
    (text) => {
      expect(parseDistance(text)).toBe(2000);
    },
  );

  it.each(['', '2.5', '0.500', '20,00', '-2000', '2:00'])('rejects "%s"', (text) => {
    expect(parseDistance(text)).toBeNull();
  });
});
