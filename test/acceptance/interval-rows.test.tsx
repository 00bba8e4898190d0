import { fireEvent, screen } from '@testing-library/react-native';

import { buildIntervalPiece, buildIntervalRow } from '@test/builders';
import { editPiece, getColumnValues, pressKeys, pressSave } from '@test/editor-interactions';
import { fillInput, flushUpdates, getPieceRowLabels, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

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
