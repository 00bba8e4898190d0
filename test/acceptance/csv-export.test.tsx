import { fireEvent, screen } from '@testing-library/react-native';

import { parseCsv } from '@features/csv/__tests__/fixtures';
import { createSamplePieces } from '@features/pieces';
import { buildDailyPieces } from '@test/builders';
import { silenceErrorLog } from '@test/faults';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const REAL_PIECES = buildDailyPieces([
  { durationTenths: 4200 },
  { durationTenths: 4150 },
  { durationTenths: 4300 },
]);
const SAMPLES = createSamplePieces(new Date('2027-01-09T09:00:00Z'));

async function openSettings(pieces) {
  const shareFile = jest.fn(async () => undefined);
  const fileSharing = { isAvailable: async () => true, shareFile, deleteCachedFiles: jest.fn() };
  const { faults } = await renderApp({ pieces, services: { fileSharing } });
  await pressButton('Settings');
  return { faults, shareFile, getSharedFile: () => shareFile.mock.lastCall[0] };
}

describe('Export CSV with samples in the log', () => {
  it('shares a header and one line for each of three real pieces', async () => {
    const { getSharedFile } = await openSettings([...REAL_PIECES, ...SAMPLES]);

    await pressButton(/^Export CSV/);
    await pressButton('Export 3 pieces');

    expect(getSharedFile().text.trim().split('\r\n')).toEqual([
      expect.stringMatching(/^performed_at,title,/),
      expect.stringContaining(',7:00.0,'),
      expect.stringContaining(',6:55.0,'),
      expect.stringContaining(',7:10.0,'),
    ]);
  });

  it('includes the samples when the toggle is on', async () => {
    const { getSharedFile } = await openSettings([...REAL_PIECES, ...SAMPLES]);

    await pressButton(/^Export CSV/);
    fireEvent(screen.getByLabelText('Include sample pieces'), 'valueChange', true);
    await pressButton('Export 9 pieces');

    expect(parseCsv(getSharedFile().text)).toHaveLength(9);
  });

  it('is disabled without a real piece', async () => {
    await openSettings(SAMPLES);

    expect(screen.getByRole('button', { name: /^Export CSV/ })).toBeDisabled();
    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  });
});

describe('Export CSV without samples', () => {
  it("shares a file with today's date at once", async () => {
    const { getSharedFile } = await openSettings(REAL_PIECES);

    await pressButton(/^Export CSV/);

    expect(getSharedFile().name).toBe('ergslate-2027-01-09.csv');
  });

  it('marks the current personal best', async () => {
    const { getSharedFile } = await openSettings(REAL_PIECES);

    await pressButton(/^Export CSV/);

    expect(parseCsv(getSharedFile().text).map((row) => row.is_pb)).toEqual([
      'false',
      'true',
      'false',
    ]);
  });

  it('opens one share sheet on a double tap', async () => {
    const { shareFile } = await openSettings(REAL_PIECES);

    fireEvent.press(screen.getByRole('button', { name: /^Export CSV/ }));
    await pressButton(/^Export CSV/);

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  it('shows no message after the share sheet closes, as it does on cancel', async () => {
    await openSettings(REAL_PIECES);

    await pressButton(/^Export CSV/);

    expect(screen.UNSAFE_queryAllByProps({ role: 'alert' })).toEqual([]);
    expect(screen.getByRole('button', { name: /^Export CSV/ })).toBeEnabled();
  });

  it('shows a toast when sharing is unavailable', async () => {
    const { faults } = await openSettings(REAL_PIECES);
    faults.isSharingUnavailable = true;

    await pressButton(/^Export CSV/);

    expect(screen.getByText("Sharing isn't available on this device")).toBeOnTheScreen();
  });

  it('shows a toast when the file cannot be written', async () => {
    silenceErrorLog();
    const { shareFile } = await openSettings(REAL_PIECES);
    shareFile.mockRejectedValue(new Error('No space left on device'));

    await pressButton(/^Export CSV/);

    expect(screen.getByText("Couldn't export — try again")).toBeOnTheScreen();
  });
});
