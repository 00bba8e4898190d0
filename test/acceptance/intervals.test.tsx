import { screen } from '@testing-library/react-native';

import { buildIntervalPiece, buildIntervalRow } from '@test/builders';
import { logPiece, openEditor, pressKeys } from '@test/editor-interactions';
import { fillInput, getPieceRowLabels, pressButton, pressControl } from '@test/interactions';
import { splitKeys } from '@test/key-sequence';
import { renderApp } from '@test/render-app';

const EIGHT_ROW_KEYS = '1418 30 1421 30 1424 30 1426 30 1429 30 1427 30 1420 30 1403 33';
const EIGHT_ROW_LABEL = /^8×500 m\/1:00r, 1:42.1, Sat 9 Jan, 30 spm/;

/** Adds the taps that `logPiece` makes around the keys: +, the setup and Save. */
function countTaps(keySequence: string) {
  return splitKeys(keySequence).length + 3;
}

describe('logging intervals', () => {
  it('takes 61 taps for 8×500 m with splits and rates', async () => {
    await renderApp({ pieces: [] });
    const keySequence = `8 Next 500 Next 100 Next ${EIGHT_ROW_KEYS}`;

    await logPiece('Intervals', keySequence);

    expect(getPieceRowLabels()[0]).toMatch(EIGHT_ROW_LABEL);
    expect(countTaps(keySequence)).toBe(61);
  });

  it('takes 51 taps from Row it again', async () => {
    await renderApp({ pieces: [buildIntervalPiece(8)] });

    await logPiece('8×500 m/1:00r', EIGHT_ROW_KEYS);

    expect(getPieceRowLabels()[0]).toMatch(EIGHT_ROW_LABEL);
    expect(countTaps(EIGHT_ROW_KEYS)).toBe(51);
  });

  it('keeps the rows of 8×0:20 logged with only its average', async () => {
    const app = await renderApp({ pieces: [] });
    await openEditor('Intervals');
    await pressKeys('8');
    await pressControl('radio', 'time');
    await pressKeys('20 Next 100');

    await pressButton('Skip to average');
    await pressKeys('1350 38 Save');

    const expectedRow = buildIntervalRow({
      workDurationTenths: 200,
      splitTenths: null,
      strokeRate: null,
    });
    expect(await app.repository.listAllPieces()).toMatchObject([
      {
        durationTenths: 1600,
        distanceM: null,
        splitTenths: 950,
        intervalRows: Array(8).fill(expectedRow),
      },
    ]);
  });

  it('takes rows in metres and in time in one set', async () => {
    await renderApp({ pieces: [] });

    await logPiece('Intervals', '2 Next Next 100 Next 500 Next 1400 32 8:00 Next 2000 20');

    expect(getPieceRowLabels()[0]).toMatch(/^2 intervals · ≈2500 m, 1:56.0, .* 22 spm/);
  });

  it('takes a distance and a time without rows', async () => {
    await renderApp({ pieces: [] });
    await openEditor('Intervals');

    await fillInput('Total distance', '4000');
    await pressKeys('Next 14000 28 Save');

    expect(getPieceRowLabels()[0]).toMatch(/^Intervals · 4000 m, 1:45.0/);
  });

  it("moves from the last row's rate to the drag on Next", async () => {
    const app = await renderApp({ pieces: [] });

    await logPiece('Intervals', '1 Next 1000 Next 300 Next 1451 30 Next 130');

    expect(await app.repository.listAllPieces()).toMatchObject([{ dragFactor: 130 }]);
  });

  it('drops the total time of a 2k that is changed to intervals', async () => {
    await renderApp({ pieces: [] });
    await openEditor('2k');
    await pressKeys('6500');

    await pressButton(/change setup/);
    await pressButton('Intervals');

    expect(screen.getByLabelText('Total time')).toHaveDisplayValue('');
  });

  it('never counts 4×500 m as a 2k', async () => {
    await renderApp({ pieces: [] });

    await logPiece('Intervals', '4 Next 500 Next 100 Next 1400 30 1400 30 1400 30 1400 30');

    expect(getPieceRowLabels()).toEqual([expect.not.stringContaining('PB')]);
  });

  it('counts a 2k with breakdown rows as a personal best', async () => {
    const app = await renderApp({ pieces: [] });
    await openEditor('2k');
    await pressKeys('7000 30');

    await pressButton('Add row');
    await pressKeys('1000 Next 1440 31');
    await pressButton('Add row');
    await pressKeys('1460 29 Save');

    expect(await app.repository.listPersonalBests()).toMatchObject([
      { presetKey: '2k', piece: { intervalRows: [{ splitTenths: 1040 }, { splitTenths: 1060 }] } },
    ]);
  });
});
