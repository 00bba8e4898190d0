import { buildIntervalPiece, buildIntervalRow, buildPiece } from '@test/builders';

import { formatExportCsv } from '../domain/export-csv';
import { parseCsv } from './fixtures';

function exportRecord(piece) {
  return parseCsv(formatExportCsv([piece], []))[0];
}

describe('formatExportCsv', () => {
  it('writes a byte order mark, a header and CRLF records with quoted text', () => {
    const piece = buildPiece({ id: 'a1', durationTenths: 4150, notes: 'Good' });

    const text = formatExportCsv([piece], [{ presetKey: '2k', piece, previousPiece: null }]);

    expect(text).toBe(
      '\uFEFFperformed_at,title,kind,distance_m,time,time_seconds,split,split_seconds,watts,stroke_rate,drag_factor,feel,notes,intervals,interval_stroke_rates,is_pb,pb_candidate,is_sample,id,created_at,updated_at\r\n' +
        '2027-01-02T09:00:00+00:00,"2000 m","distance",2000,6:55.0,415.0,1:43.7,103.7,313,30,125,"steady","Good","","",true,false,false,"a1",2027-01-02T09:00:00.000Z,2027-01-02T09:00:00.000Z\r\n',
    );
  });

  it('leaves an estimated total empty', () => {
    const record = exportRecord(buildPiece({ durationTenths: null }));

    expect(record).toMatchObject({ time: '', time_seconds: '', split: '1:45.0' });
  });

  it('flattens interval rows into two columns', () => {
    const intervalRows = [
      buildIntervalRow({ splitTenths: 1021, restTenths: 300 }),
      buildIntervalRow({ splitTenths: null, strokeRate: null, restTenths: 605 }),
      buildIntervalRow({ workDurationTenths: 12_000, splitTenths: 1200, strokeRate: 32 }),
    ];

    expect(exportRecord(buildIntervalPiece(3, { intervalRows }))).toMatchObject({
      intervals: '500m@1:42.1/30r;500m/60.5r;20:00@2:00.0/60r',
      interval_stroke_rates: '30;;32',
    });
  });

  it.each(['Felt "easy"', 'Fast, then slow', 'One\nTwo\r\nThree', 'Done 🚣‍♀️'])(
    'keeps the notes %j in one field',
    (notes) => {
      expect(exportRecord(buildPiece({ notes })).notes).toBe(notes);
    },
  );

  it.each(['=1+1', '=1+1\nsecond line', '+2', '-2 on last week', '@home', '\tx', '\rx', "'-2"])(
    'prefixes the notes %j with an apostrophe',
    (notes) => {
      expect(exportRecord(buildPiece({ notes })).notes).toBe(`'${notes}`);
    },
  );
});
