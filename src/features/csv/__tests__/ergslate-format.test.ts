import Papa from 'papaparse';

import { parseCsv, readErrors, readPieces } from './fixtures';

/** Written by version 1.0.0. Every later version must read it, so never edit this text. */
const VERSION_1_EXPORT =
  '\uFEFFperformed_at,title,kind,distance_m,time,time_seconds,split,split_seconds,watts,stroke_rate,drag_factor,feel,notes,intervals,interval_stroke_rates,is_pb,pb_candidate,is_sample,id,created_at,updated_at\r\n' +
  '2026-03-10T06:30:00+11:00,"2000 m","distance",2000,6:55.0,415.0,1:43.7,103.7,313,30,125,"grind","\'-2, ""hard""","1000m@1:44.0/0r;3:27/30.5r","29;",true,true,false,"a1",2026-03-09T19:40:00.120Z,2026-03-09T19:45:00.000Z\r\n';

function editExport(overrides) {
  return `${Papa.unparse([{ ...parseCsv(VERSION_1_EXPORT)[0], ...overrides }])}\r\n`;
}

describe('an Ergslate export', () => {
  it('is read whole from version 1.0.0', async () => {
    expect(await readPieces(VERSION_1_EXPORT)).toEqual([
      {
        id: 'a1',
        createdAt: '2026-03-09T19:40:00.120Z',
        updatedAt: '2026-03-09T19:45:00.000Z',
        performedAt: '2026-03-10T06:30:00+11:00',
        kind: 'distance',
        presetKey: '2k',
        distanceM: 2000,
        durationTenths: 4150,
        splitTenths: 1037,
        strokeRate: 30,
        dragFactor: 125,
        feelTag: 'grind',
        notes: '-2, "hard"',
        isSample: false,
        pbCandidate: true,
        intervalRows: [
          {
            workDistanceM: 1000,
            workDurationTenths: null,
            splitTenths: 1040,
            strokeRate: 29,
            restTenths: 0,
          },
          {
            workDistanceM: null,
            workDurationTenths: 2070,
            splitTenths: null,
            strokeRate: null,
            restTenths: 305,
          },
        ],
      },
    ]);
  });

  it.each([
    { time: '06:55:00', split: '0.0012', title: '', watts: '' },
    { time_seconds: '415', split_seconds: '103,7', distance_m: '2.000' },
    { pb_candidate: 'TRUE', is_sample: 'FALSCH' },
    { kind: ' Distance ', feel: 'GRIND' },
  ])('gives the same piece with %j', async (overrides) => {
    expect(await readPieces(editExport(overrides))).toEqual(await readPieces(VERSION_1_EXPORT));
  });

  it('applies no length limit to notes', async () => {
    const [piece] = await readPieces(editExport({ notes: 'a'.repeat(20_000) }));

    expect(piece.notes).toHaveLength(20_000);
  });

  it.each([
    [{ id: '' }, 'id is empty'],
    [{ kind: 'sprint' }, "kind “sprint” isn't one of distance, time, interval"],
    [{ is_sample: 'maybe' }, "is_sample “maybe” isn't true or false"],
    [{ distance_m: '' }, 'no distance'],
    [{ kind: 'time', time_seconds: '' }, 'no time'],
    [{ distance_m: '', time_seconds: '' }, 'no distance or time'],
    [{ time_seconds: '42.0' }, 'split 0:10.5 is outside 1:00.0–5:00.0'],
    [{ split_seconds: '300.1' }, 'split 5:00.1 is outside 1:00.0–5:00.0'],
    [{ stroke_rate: '61' }, 'rate 61 is outside 10–60'],
    [{ drag_factor: '300' }, 'drag 300 is outside 50–250'],
    [
      { intervals: '500m@fast/30r' },
      "intervals “500m@fast/30r” isn't a list like 500m@1:42.1/30r;2:00/60r",
    ],
    [{ intervals: '49m/0r;500m/0r' }, 'interval 49 m is outside 50–100,000 m'],
    [{ intervals: '500m/0r' }, 'interval_stroke_rates needs one entry for each interval'],
    [
      { kind: 'interval', intervals: '500m/60r;500m/60r' },
      "the distance isn't the 1000 m that the intervals add up to",
    ],
    [
      { kind: 'interval', intervals: '3:00/60r;3:00/60r' },
      "the time isn't the 6:00 that the intervals add up to",
    ],
  ])('has an unusable row with %j', async (overrides, expectedReason) => {
    expect(await readErrors(editExport(overrides))).toEqual([expectedReason]);
  });

  it('has an unusable row with 51 intervals', async () => {
    const intervals = new Array(51).fill('100m/0r').join(';');

    const errors = await readErrors(editExport({ intervals, interval_stroke_rates: '' }));

    expect(errors).toEqual(['more than 50 intervals']);
  });
});
