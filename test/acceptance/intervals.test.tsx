import { fireEvent, screen } from '@testing-library/react-native';

import { buildIntervalPiece, buildIntervalRow } from '@test/builders';
import { editPiece, logPiece, openEditor, pressKeys, pressSave } from '@test/editor-interactions';
import {
  fillInput,
  flushUpdates,
  getPieceRowLabels,
  pressButton,
  pressControl,
} from '@test/interactions';
import { splitKeys } from '@test/key-sequence';
import { renderApp } from '@test/render-app';

const EIGHT_ROW_KEYS = '1418 30 1421 30 1424 30 1426 30 1429 30 1427 30 1420 30 1403 33';
const EIGHT_ROW_LABEL = /^8×500 m\/1:00r, 1:42.1, Sat 9 Jan, 30 spm/;

/** Adds the taps that `logPiece` makes around the keys: +, the setup and Save. */
function countTaps(keySequence: string) {
  return splitKeys(keySequence).length + 3;
}

function getColumnValues(column: string) {
  return screen
    .getAllByLabelText(new RegExp(`^Row \\d+ ${column}$`))
    .map((input) => input.props.value);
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

describe('editing the rows of 3×500 m', () => {
  let app;

  beforeEach(async () => {
    const intervalRows = [1040, 1050, 1060].map((splitTenths) => buildIntervalRow({ splitTenths }));
    app = await renderApp({ pieces: [buildIntervalPiece(3, { intervalRows })] });
    await editPiece(/^3×500 m/);
  });

  it("repeats the last row's work and rest on Add row", async () => {
    await fillInput('Row 3 work', '750');
    await fillInput('Row 3 rest', '2:30');

    await pressButton('Add row');

    expect(screen.getByLabelText('Row 4 work')).toHaveDisplayValue('750');
    expect(screen.getByLabelText('Row 4 rest')).toHaveDisplayValue('2:30');
  });

  it('recomputes the totals after a row is deleted', async () => {
    await pressButton('Delete row 1');
    await pressSave();

    expect(await app.repository.listAllPieces()).toMatchObject([
      {
        distanceM: 1000,
        splitTenths: 1055,
        intervalRows: [{ splitTenths: 1050 }, { splitTenths: 1060 }],
      },
    ]);
  });

  it('reorders through a screen reader action', async () => {
    fireEvent(screen.getByLabelText('1, reorder row'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await flushUpdates();

    expect(getColumnValues('split')).toEqual(['1:45.0', '1:44.0', '1:46.0']);
  });

  it('keeps typed results when the reps are reduced', async () => {
    await fillInput('Reps', '1');
    await pressKeys('Next');

    expect(getColumnValues('split')).toEqual(['1:44.0', '1:45.0', '1:46.0']);
  });

  it("keeps each row's own work when the builder's work changes", async () => {
    await fillInput('Row 2 work', '750');

    await fillInput('Work', '200');
    await pressKeys('Next');

    expect(getColumnValues('work')).toEqual(['500', '750', '500']);
  });

  it('restores a deleted row on Undo', async () => {
    await pressButton('Delete row 2');

    await pressButton('Undo');

    expect(getColumnValues('split')).toEqual(['1:44.0', '1:45.0', '1:46.0']);
  });

  it('says when a typed total overrides the rows', async () => {
    await fillInput('Total time', '5:00.0');

    expect(screen.getByText('Rows average 1:45.0; saving 1:40.0 from below')).toBeVisible();
  });

  it('applies a builder field that still has focus on Save', async () => {
    await fillInput('Rest', '2:00');

    await pressSave();

    expect(getPieceRowLabels()[0]).toMatch(/^3×500 m\/2:00r/);
  });
});

describe('Duplicate setup', () => {
  it('opens four rows with blank splits', async () => {
    await renderApp({ pieces: [buildIntervalPiece(4)] });
    await pressButton(/^4×500 m/);

    await pressButton('Duplicate setup');

    expect(getColumnValues('work')).toEqual(['500', '500', '500', '500']);
    expect(getColumnValues('split')).toEqual(['', '', '', '']);
  });

  it('copies the drag and resets everything else', async () => {
    const source = buildIntervalPiece(1, {
      isSample: true,
      pbCandidate: true,
      feelTag: 'rough',
      notes: 'Hard',
      dragFactor: 131,
    });
    const app = await renderApp({ pieces: [source] });
    await pressButton(/^1×500 m/);

    await pressButton('Duplicate setup');
    await pressKeys('1400 34 Save');

    expect(await app.repository.listAllPieces()).toMatchObject([
      source,
      { isSample: false, pbCandidate: false, feelTag: 'steady', notes: '', dragFactor: 131 },
    ]);
  });
});
