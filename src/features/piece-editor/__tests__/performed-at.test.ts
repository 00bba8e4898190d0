import { changeLocalTime } from '../domain/performed-at';

describe('changeLocalTime on a device in Europe/London', () => {
  it('applies summer time to a piece backdated to July', () => {
    expect(changeLocalTime('2027-01-09T09:41:00+00:00', '2026-07-01', '09:41')).toBe(
      '2026-07-01T09:41:00+01:00',
    );
  });

  it('keeps the offset of a piece recorded in Sydney', () => {
    expect(changeLocalTime('2026-03-10T06:30:00+11:00', '2026-03-10', '07:00')).toBe(
      '2026-03-10T07:00:00+11:00',
    );
  });
});
